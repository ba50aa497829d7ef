import { selectRequestedEmail, useAppSelector, useCall } from '@bim/state';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow, toast, useOverlay } from '../../../componentUI';

/** An admin's request to move this account to another address, which takes effect only when its owner agrees. */
export function EmailChange() {
	const { t } = useTranslation('settings', { keyPrefix: 'emailChange' });
	const call = useCall();
	const { confirm } = useOverlay();
	const [isBusy, startAnswer] = useTransition();
	const email = useAppSelector(selectRequestedEmail);
	if (!email) return null;

	const answer = (accept: boolean) =>
		startAnswer(() =>
			call('profile.answerEmailChange', { email, accept }).then(
				() => toast.success(t(accept ? 'accepted' : 'declined', { email })),
				toast.failure
			)
		);
	const confirmMove = () => confirm({ title: t('confirmTitle'), message: t('confirmMessage', { email }), confirmLabel: t('confirm') });

	return (
		<MenuGroup title={t('title')}>
			<MenuRow icon="email-sync-outline" title={t('request', { email })} description={t('warning')} />
			<MenuRow icon="check" title={t('accept')} disabled={isBusy} onPress={() => void confirmMove().then((agrees) => agrees && answer(true))} />
			<MenuRow destructive icon="close" title={t('decline')} disabled={isBusy} onPress={() => answer(false)} />
		</MenuGroup>
	);
}
