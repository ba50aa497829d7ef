import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useOverlay } from '../../componentUI';

/** Asks for the photo library, and explains how to allow it when it is refused. */
export function useLibraryAccess() {
	const { t } = useTranslation('media');
	const { confirm } = useOverlay();
	return async (): Promise<boolean> => {
		if ((await requestMediaLibraryPermissionsAsync()).granted) return true;
		const opensSettings = await confirm({ title: t('library.title'), message: t('library.message'), confirmLabel: t('openSettings') });
		if (opensSettings) await Linking.openSettings();
		return false;
	};
}
