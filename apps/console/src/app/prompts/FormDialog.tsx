import type { AdminPrompt } from '@bim/state';
import { useAdminForm } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Dialog, DialogButtons } from '../components/Modal';
import { FormBody } from './FormBody';
import { useDiscardQuestion } from './use-discard-question';

export function FormDialog({ prompt: { form, answer, dismiss } }: { prompt: AdminPrompt<'form'> }) {
	const { t } = useTranslation();
	const state = useAdminForm(form, answer);
	const askToDiscard = useDiscardQuestion();
	// Once sent, an action cannot be called back, and its answer may hold a secret that is shown only once.
	const close = () => state.isSubmitting || (state.isDirty ? askToDiscard(dismiss) : dismiss());

	return (
		<Dialog label={form.title} onClose={close}>
			{form.intro && <p className="wrap-anywhere text-secondary">{form.intro}</p>}
			<FormBody state={state}>
				<DialogButtons>
					<Button disabled={state.isSubmitting} onClick={dismiss}>
						{t('cancel')}
					</Button>
					<Button type="submit" look={form.destructive ? 'danger' : 'primary'} isBusy={state.isSubmitting}>
						{form.submitLabel}
					</Button>
				</DialogButtons>
			</FormBody>
		</Dialog>
	);
}
