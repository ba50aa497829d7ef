import { LIMITS } from '@bim/domain';
import type { ChangeEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '../../components/States';

export function FileChooser({ onChoose }: { onChoose: (file: File) => void }) {
	const { t } = useTranslation('admin');

	function choose({ target }: ChangeEvent<HTMLInputElement>) {
		const file = target.files?.[0];
		if (file) onChoose(file);
		// Lets the same file be chosen again once it has been corrected.
		target.value = '';
	}

	return (
		<div className="relative rounded-lg border-2 border-dashed bg-card hover:border-accent has-focus-visible:border-accent">
			<Empty icon="file-delimited-outline" title={t('import.choose')} message={t('import.chooseHint')}>
				<p className="text-xs text-secondary">
					{t('import.limits', { rows: LIMITS.importRows, megabytes: LIMITS.importFileBytes / 2 ** 20 })}
				</p>
			</Empty>
			<input
				type="file"
				accept=".csv,.tsv,.txt,text/csv"
				aria-label={t('import.choose')}
				onChange={choose}
				className="absolute inset-0 size-full cursor-pointer opacity-0"
			/>
		</div>
	);
}
