import { cancelMessage, selectUploadProgress, useAppDispatch, useAppSelector } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '../../../componentUI';
import { ProgressBar } from '../ProgressBar';
import { useStyles } from './styles';

export function UploadProgress({ messageId, mediaId }: { messageId: string; mediaId: string }) {
	const { t } = useTranslation('media');
	const styles = useStyles();
	const dispatch = useAppDispatch();
	const fraction = useAppSelector((state) => selectUploadProgress(state, mediaId));
	if (fraction === undefined) return null;

	return (
		<View style={styles.upload}>
			<ProgressBar label={t('upload.progress')} fraction={fraction} />
			<Text aria-hidden variant="caption" style={styles.percent}>
				{Math.round(fraction * 100)}%
			</Text>
			<IconButton icon="close" label={t('upload.cancel')} onPress={() => void dispatch(cancelMessage(messageId))} />
		</View>
	);
}
