import { selectUnsentCount, useAppSelector } from '@bim/state';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { MenuRow, useOverlay } from '../../../componentUI';
import { useSession } from '../../../contexts/session';

export function SignOutRow() {
	const { t } = useTranslation(['settings', 'common']);
	const session = useSession();
	const { confirm } = useOverlay();
	const count = useAppSelector(selectUnsentCount);
	const [isLeaving, startLeaving] = useTransition();

	async function signOut() {
		const question = {
			title: t('signOut.title'),
			message: t('signOut.unsent', { count }),
			confirmLabel: t('signOut.confirm'),
			destructive: true
		};
		if (count === 0 || (await confirm(question))) startLeaving(() => session.signOut());
	}

	return (
		<MenuRow
			destructive
			icon="logout"
			title={t('common:signOut')}
			disabled={isLeaving}
			trailing={isLeaving && <ActivityIndicator aria-hidden />}
			onPress={() => void signOut()}
		/>
	);
}
