import { useTranslation } from 'react-i18next';
import { FormScreen, MenuGroup, MenuRow } from '../../../componentUI';
import { useSession } from '../../../contexts/session';

export function SettingsScreen() {
	const { t } = useTranslation();
	const session = useSession();
	return (
		<FormScreen tab title={t('tabs.Settings')}>
			<MenuGroup>
				<MenuRow destructive icon="logout" title={t('signOut')} onPress={() => void session.signOut()} />
			</MenuGroup>
		</FormScreen>
	);
}
