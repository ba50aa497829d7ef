import { useTranslation } from 'react-i18next';
import { toast } from 'react-toastify/unstyled';
import { IconButton } from './Button';
import { Labelled } from './Controls';
import { Icon } from './Icon';

export function CopyField({ label, hint, value }: { label: string; hint?: string; value: string }) {
	const { t } = useTranslation(['admin', 'common']);

	async function copy() {
		try {
			await navigator.clipboard.writeText(value);
			toast.success(t('common:copied'));
		} catch {
			toast.error(t('notCopied'));
		}
	}

	return (
		<Labelled label={label} hint={hint}>
			{(described) => (
				<div className="flex items-start gap-2">
					<textarea
						{...described}
						readOnly
						value={value}
						onFocus={({ target }) => target.select()}
						className="control field-sizing-content resize-none font-mono break-all"
					/>
					<IconButton label={t('named', { label: t('common:copy'), name: label })} onClick={() => void copy()}>
						<Icon name="content-copy" />
					</IconButton>
				</div>
			)}
		</Labelled>
	);
}
