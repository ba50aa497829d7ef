import { useMedia } from '@bim/state';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ErrorState } from '../../componentUI';
import type { ScreenProps } from '../../navigation/routes';
import { usePalette } from '../../theme';
import { styles } from './styles';
import { ViewerScreen } from './ViewerScreen';
import { Zoomable } from './Zoomable';

export function PhotoScreen({ route: { params } }: ScreenProps<'Photo'>) {
	const { t } = useTranslation(['media', 'common']);
	const { accentText } = usePalette();
	const { uri, failure, retry } = useMedia(params.mediaId);
	const thumbnail = useMedia(params.mediaId, { rendition: 'thumbnail' });

	return (
		<ViewerScreen title={t('photo.title')}>
			{failure ? (
				<ErrorState message={failure.message} onRetry={retry} />
			) : (
				<View style={styles.stage}>
					<Zoomable>
						<Image
							source={uri ?? thumbnail.uri}
							accessible
							accessibilityLabel={t('photo.title')}
							contentFit="contain"
							cachePolicy="memory"
							allowDownscaling={false}
							style={styles.filling}
						/>
					</Zoomable>
					{!uri && <ActivityIndicator size="large" color={accentText} aria-label={t('common:loading')} />}
				</View>
			)}
		</ViewerScreen>
	);
}
