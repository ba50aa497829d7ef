import type { AdminPrompt } from '@bim/state';
import { useAdminPicker } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { SearchBox } from '../components/Controls';
import { Icon } from '../components/Icon';
import { Dialog, DialogButtons } from '../components/Modal';
import { Awaited, Empty } from '../components/States';

export function PickerDialog({ prompt }: { prompt: AdminPrompt<'picker'> }) {
	const { t } = useTranslation(['admin', 'common']);
	const picker = useAdminPicker(prompt);
	const { title, submitLabel } = prompt.picker;

	return (
		<Dialog label={title} onClose={prompt.dismiss}>
			<SearchBox label={t('common:search')} value={picker.text} onChange={picker.setText} />
			<div className="-mx-1 h-80 overflow-y-auto p-1">
				<Awaited value={picker.matches} reading={picker}>
					{(matches) =>
						matches.map((option) => (
							<button
								key={option.value}
								type="button"
								aria-pressed={submitLabel ? picker.isPicked(option) : undefined}
								onClick={() => picker.choose(option)}
								className="flex min-h-11 w-full items-center gap-3 rounded-md px-3 py-1.5 text-left hover:bg-tint"
							>
								<span className="min-w-0 flex-1">
									<span className="block truncate font-medium">{option.label}</span>
									<span className="block truncate text-secondary">{option.detail}</span>
								</span>
								{(submitLabel ?? picker.isPicked(option)) && (
									<Icon name={picker.isPicked(option) ? 'check-circle' : 'circle-outline'} size={22} className="text-accent-ink" />
								)}
							</button>
						))
					}
				</Awaited>
				{picker.matches?.length === 0 && <Empty icon="magnify" title={t('picker.empty')} message={t('picker.emptyHint')} />}
				{picker.hasMore && <p className="p-3 text-secondary">{t('picker.more')}</p>}
			</div>
			<DialogButtons>
				<Button onClick={prompt.dismiss}>{t('common:cancel')}</Button>
				{submitLabel && (
					<Button look="primary" disabled={picker.pickedCount === 0} onClick={picker.submit}>
						{t('picker.submit', { label: submitLabel, picked: picker.pickedCount })}
					</Button>
				)}
			</DialogButtons>
		</Dialog>
	);
}
