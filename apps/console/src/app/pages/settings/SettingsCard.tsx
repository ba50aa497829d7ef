import type { AdminForm } from '@bim/state';
import { useAdminForm } from '@bim/state';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';
import { toast } from 'react-toastify/unstyled';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormBody } from '../../prompts/FormBody';
import { useDiscardQuestion } from '../../prompts/use-discard-question';

function useLeaveGuard(isDirty: boolean) {
	const blocker = useBlocker(isDirty);
	const askToDiscard = useDiscardQuestion();
	const onBlocked = useEffectEvent(askToDiscard);
	useEffect(() => {
		if (blocker.state === 'blocked') onBlocked(blocker.proceed, blocker.reset);
	}, [blocker]);
	useBeforeUnload((event) => isDirty && event.preventDefault());
}

/** A form that stays on its page. */
export function SettingsCard({ form, summary }: { form: AdminForm; summary?: string }) {
	const { t } = useTranslation();
	const state = useAdminForm(form, () => toast.success(t('saved')));
	useLeaveGuard(state.isDirty);
	return (
		<Card title={form.title} summary={summary}>
			<FormBody state={state}>
				<Button type="submit" look="primary" isBusy={state.isSubmitting} className="mt-2 self-start">
					{form.submitLabel}
				</Button>
			</FormBody>
		</Card>
	);
}
