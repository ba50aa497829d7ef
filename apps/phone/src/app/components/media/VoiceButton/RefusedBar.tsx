import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { IconButton, Text } from '../../../componentUI';
import { useStyles } from './styles';

export function RefusedBar({ onClose }: { onClose: () => void }) {
	const { t } = useTranslation(['media', 'common']);
	const styles = useStyles();
	return (
		<View style={styles.bar}>
			<Text role="alert" tone="strong" numberOfLines={2} adjustsFontSizeToFit style={styles.refusal}>
				{t('voice.refused')}
			</Text>
			{Platform.OS !== 'web' && <IconButton icon="cog-outline" label={t('openSettings')} onPress={() => void Linking.openSettings()} />}
			<IconButton icon="close" label={t('common:close')} onPress={onClose} />
		</View>
	);
}
