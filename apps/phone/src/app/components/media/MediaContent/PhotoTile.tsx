import { useMedia } from '@bim/state';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../componentUI';
import { useAppNavigation } from '../../../navigation/routes';
import { tileSize, useStyles } from './styles';

interface Props {
	mediaId: string;
	width?: number;
	height?: number;
	onLongPress?: () => void;
}

export function PhotoTile({ mediaId, width, height, onLongPress }: Props) {
	const { t } = useTranslation('media');
	const styles = useStyles();
	const navigation = useAppNavigation();
	const { uri, failure, retry } = useMedia(mediaId, { rendition: 'thumbnail' });
	const open = () => navigation.navigate('Photo', { mediaId });

	return (
		<Touchable
			aria-label={failure ? t('photo.failed') : t('photo.open')}
			onPress={failure ? retry : open}
			onLongPress={onLongPress}
			style={[styles.tile, styles.photo, tileSize(width, height)]}
		>
			{uri ? (
				<Image source={uri} accessibilityLabel="" cachePolicy="memory" recyclingKey={mediaId} style={StyleSheet.absoluteFill} />
			) : (
				<Icon name={failure ? 'image-refresh-outline' : 'image-outline'} size={32} tone="muted" />
			)}
			{failure && (
				<Text variant="caption" centered>
					{t('photo.failed')}
				</Text>
			)}
		</Touchable>
	);
}
