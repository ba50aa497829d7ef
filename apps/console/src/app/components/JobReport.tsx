import type { JobProgress } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Tag } from './Marks';

export function JobReport({ progress: { standing, story, isRunning, share, totals } }: { progress: JobProgress }) {
	const { t } = useTranslation('admin');
	return (
		<div className="flex flex-col gap-4 rounded-lg bg-tint p-4">
			<p role="status" className="flex flex-wrap items-center gap-x-3 gap-y-1">
				<Tag {...standing} />
				{story}
			</p>
			{isRunning && <progress aria-label={t('job.progress')} value={share} className="w-full accent-accent [border:revert]" />}
			<dl className="flex flex-wrap gap-x-10 gap-y-3">
				{totals.map(({ label, value }) => (
					<div key={label}>
						<dt className="text-secondary">{label}</dt>
						<dd className="text-xl font-bold tabular-nums">{value}</dd>
					</div>
				))}
			</dl>
		</div>
	);
}
