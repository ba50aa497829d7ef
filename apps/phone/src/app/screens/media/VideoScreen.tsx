import { useAppDispatch, useMedia, voicePlayed } from '@bim/state';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '../../components/media/ProgressBar';
import { EmptyState, ErrorState, Text, toast } from '../../componentUI';
import type { ScreenProps } from '../../navigation/routes';
import { openInAnotherApp } from '../../platform/media-file';
import { styles } from './styles';
import { ViewerScreen } from './ViewerScreen';

/** Mounted once the file is there, since in a browser a player that changes its source stops at the next render. */
function Player({ uri }: { uri: string }) {
	const { t } = useTranslation('media');
	const dispatch = useAppDispatch();
	const player = useVideoPlayer(uri);
	const { status } = useEvent(player, 'statusChange', { status: player.status });
	const hasStarted = useRef(false);

	useEffect(() => {
		// The player is ready anew after each seek, which must not end a pause.
		if (status !== 'readyToPlay' || hasStarted.current) return;
		hasStarted.current = true;
		dispatch(voicePlayed(null));
		player.play();
	}, [dispatch, player, status]);

	if (status !== 'error') return <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.filling} />;
	const action = { label: t('video.openElsewhere'), onPress: () => void openInAnotherApp(uri).catch(toast.failure) };
	return <EmptyState icon="video-off-outline" title={t('video.unplayable')} description={t('video.unplayableHint')} action={action} />;
}

function Download({ progress }: { progress: number }) {
	const { t } = useTranslation('media');
	return (
		<>
			<Text tone="muted">{t('video.downloading')}</Text>
			<ProgressBar label={t('video.downloading')} fraction={progress} />
		</>
	);
}

export function VideoScreen({ route: { params } }: ScreenProps<'Video'>) {
	const { t } = useTranslation('media');
	const { uri, progress, failure, retry } = useMedia(params.mediaId, { isLarge: true });
	return (
		<ViewerScreen title={t('video.title')}>
			{failure ? (
				<ErrorState message={failure.message} onRetry={retry} />
			) : (
				<View style={styles.stage}>{uri ? <Player key={uri} uri={uri} /> : <Download progress={progress} />}</View>
			)}
		</ViewerScreen>
	);
}
