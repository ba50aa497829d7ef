import { selectSettings, useAppSelector } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { FormScreen, MenuGroup, MenuRow } from '../../../componentUI';
import { useAppNavigation } from '../../../navigation/routes';
import { Notices } from '../Notices';
import { AccountGroup } from './AccountGroup';
import { EmailChange } from './EmailChange';
import { PrivacyGroup } from './PrivacyGroup';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
	const { t } = useTranslation(['settings', 'common']);
	const navigation = useAppNavigation();
	const { notifyMode } = useAppSelector(selectSettings);

	return (
		<FormScreen tab title={t('common:tabs.Settings')}>
			<ProfileCard onPress={() => navigation.navigate('Profile')} />
			<EmailChange />
			<Notices />
			<MenuGroup>
				<MenuRow
					chevron
					icon="bell-outline"
					title={t('notifications.title')}
					description={t(`notifications.mode.${notifyMode}`)}
					onPress={() => navigation.navigate('Notifications')}
				/>
			</MenuGroup>
			<PrivacyGroup />
			<AccountGroup />
			<MenuGroup>
				<SignOutRow />
			</MenuGroup>
		</FormScreen>
	);
}
