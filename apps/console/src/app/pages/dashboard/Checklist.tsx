import { useChecklist } from '@bim/state';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';

export function Checklist() {
	const { t } = useTranslation('admin');
	const checklist = useChecklist();
	if (!checklist) return null;

	return (
		<Card title={t('checklist.title')} summary={checklist.summary}>
			<ol className="grid gap-2 sm:grid-cols-2 xl:grid-cols-5">
				{checklist.steps.map(({ id, section, label, isDone }) => (
					<li key={id}>
						<Link
							to={`/${section}`}
							className={clsx(
								'flex h-full items-center gap-2.5 rounded-md border p-3 hover:bg-tint',
								isDone ? 'text-secondary' : 'font-medium'
							)}
						>
							<Icon
								name={isDone ? 'check-circle' : 'circle-outline'}
								size={22}
								className={isDone ? 'text-success-ink' : 'text-secondary'}
							/>
							{label}
							{isDone && <span className="sr-only">{t('checklist.isDone')}</span>}
						</Link>
					</li>
				))}
			</ol>
		</Card>
	);
}
