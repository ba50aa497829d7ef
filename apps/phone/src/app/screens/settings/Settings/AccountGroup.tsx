import { selectMe, signInFailureText, useAppSelector } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow, toast, useOverlay } from '../../../componentUI';
import { useSession } from '../../../contexts/session';
import { useAppNavigation } from '../../../navigation/routes';

export function AccountGroup() {
	const { t } = useTranslation('settings');
	const navigation = useAppNavigation();
	const session = useSession();
	const { confirm } = useOverlay();
	const me = useAppSelector(selectMe);

	async function changePassword(email: string) {
		if (!(await confirm({ title: t('password.title'), message: t('password.message', { email }), confirmLabel: t('password.send') }))) return;
		try {
			await session.requestPasswordReset(email);
			toast.success(t('password.sent', { email }));
		} catch (error) {
			toast.error(signInFailureText(error));
		}
	}

	return (
		<MenuGroup title={t('account')}>
			<MenuRow chevron icon="cellphone-link" title={t('devices.title')} onPress={() => navigation.navigate('Devices')} />
			{me && <MenuRow icon="key-outline" title={t('password.title')} onPress={() => void changePassword(me.email)} />}
		</MenuGroup>
	);
}
