import type { Message } from '@bim/state';
import { View } from 'react-native';
import { VoicePill } from '../VoicePill';
import { LocationCard } from './LocationCard';
import { PhotoTile } from './PhotoTile';
import { useStyles } from './styles';
import { UploadProgress } from './UploadProgress';
import { VideoTile } from './VideoTile';

interface Props {
	message: Message;
	onLongPress?: () => void;
}

/** The content of a voice, image, video or location message. */
export function MediaContent({ message: { id, kind, body, senderId, status }, onLongPress }: Props) {
	const styles = useStyles();
	const { mediaId, lat, lng, width, height, durationSec } = body ?? {};
	if (lat !== undefined && lng !== undefined) return <LocationCard lat={lat} lng={lng} senderId={senderId} onLongPress={onLongPress} />;
	if (!mediaId) return null;

	const shared = { mediaId, onLongPress };
	return (
		<View style={styles.content}>
			{kind === 'image' && <PhotoTile {...shared} width={width} height={height} />}
			{kind === 'video' && <VideoTile {...shared} width={width} height={height} durationSec={durationSec} />}
			{/* The key keeps a recycled row from taking over another message's player. */}
			{kind === 'voice' && <VoicePill key={mediaId} {...shared} durationSec={durationSec ?? 0} />}
			{status === 'sending' && <UploadProgress messageId={id} mediaId={mediaId} />}
		</View>
	);
}
