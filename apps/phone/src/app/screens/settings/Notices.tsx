import { askPushPermission, selectPushPermission, selectSettingsRefused, useAppDispatch, useAppSelector } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '../../componentUI';

function PermissionBanner() {
	const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
	const dispatch = useAppDispatch();
	const permission = useAppSelector(selectPushPermission);

	if (permission === 'undetermined')
		return <Banner message={t('undetermined')} action={{ label: t('allow'), onPress: () => void dispatch(askPushPermission()) }} />;
	if (permission !== 'denied') return null;
	if (Platform.OS === 'web') return <Banner kind="warning" message={t('deniedInBrowser')} />;
	return <Banner kind="warning" message={t('denied')} action={{ label: t('openSettings'), onPress: () => void Linking.openSettings() }} />;
}

/** Whatever keeps the settings from taking effect. */
export function Notices() {
	const { t } = useTranslation('settings');
	const wasRefused = useAppSelector(selectSettingsRefused);

	return (
		<>
			{wasRefused && <Banner kind="error" message={t('refused')} />}
			<PermissionBanner />
		</>
	);
}
