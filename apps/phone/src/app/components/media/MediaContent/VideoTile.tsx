import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../componentUI';
import { useAppNavigation } from '../../../navigation/routes';
import { formatDuration } from '../format';
import { tileSize, useStyles } from './styles';

interface Props {
	mediaId: string;
	width?: number;
	height?: number;
	durationSec?: number;
	onLongPress?: () => void;
}

/** Nothing is downloaded until it is tapped. */
export function VideoTile({ mediaId, width, height, durationSec, onLongPress }: Props) {
	const { t } = useTranslation('media');
	const styles = useStyles();
	const navigation = useAppNavigation();
	const open = () => navigation.navigate('Video', { mediaId });

	return (
		<Touchable aria-label={t('video.play')} onPress={open} onLongPress={onLongPress} style={[styles.tile, styles.video, tileSize(width, height)]}>
			<View style={styles.play}>
				<Icon name="play" size={32} tone="onAccent" />
			</View>
			<View style={styles.length}>
				<Icon name="video" size={16} tone="onAccent" />
				<Text variant="caption" weight="600" tone="onAccent">
					{durationSec ? formatDuration(durationSec) : t('video.title')}
				</Text>
			</View>
		</Touchable>
	);
}
