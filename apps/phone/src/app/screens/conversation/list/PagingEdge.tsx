import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Text, Touchable } from '../../../componentUI';
import { usePalette } from '../../../theme';
import { useStyles } from './styles';

interface Props {
	hasMore: boolean;
	hasFailed: boolean;
	onRetry: () => void;
}

/** Keeps one height in every state: the list makes up for rows that are added above the reader, but not for a header that changes. */
export function PagingEdge({ hasMore, hasFailed, onRetry }: Props) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const palette = usePalette();
	if (hasMore && hasFailed) {
		return (
			<Touchable onPress={onRetry} style={styles.edge}>
				<Text variant="caption" tone="accentText" weight="600" maxFontSizeMultiplier={1.25} centered>
					{t('conversation.moreFailed')}
				</Text>
			</Touchable>
		);
	}
	return <View style={styles.edge}>{hasMore && <ActivityIndicator aria-label={t('conversation.loadingMore')} color={palette.muted} />}</View>;
}
