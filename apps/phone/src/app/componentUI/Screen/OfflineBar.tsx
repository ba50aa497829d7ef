import { selectIsOffline, useAppSelector } from '@bim/state';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useStyles } from './styles';

export function OfflineBar() {
	const { t } = useTranslation();
	const styles = useStyles();
	const isOffline = useAppSelector(selectIsOffline);
	const isFocused = useIsFocused();
	if (!isOffline || !isFocused) return null;

	return (
		<View role="status" aria-live="polite" style={styles.offline}>
			<Icon name="cloud-off-outline" size={16} tone="onAccent" />
			<Text variant="caption" tone="onAccent" weight="500" style={styles.offlineText}>
				{t('offline')}
			</Text>
		</View>
	);
}
