import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Text, Touchable } from '../../../componentUI';
import { usePalette } from '../../../theme';
import { useStyles } from './styles';
import type { PagingStatus } from './usePaging';

interface Props {
	hasMore: boolean;
	status: PagingStatus;
	onRetry: () => void;
}

/** Keeps one height in every state: the list makes up for rows that are added above the reader, but not for a header that changes. */
export function PagingEdge({ hasMore, status, onRetry }: Props) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const palette = usePalette();
	if (hasMore && status === 'failed') {
		return (
			<Touchable onPress={onRetry} style={styles.edge}>
				<Text variant="caption" tone="accentText" weight="600" maxFontSizeMultiplier={1.25} centered>
					{t('conversation.moreFailed')}
				</Text>
			</Touchable>
		);
	}
	// A spinner costs frames even while it is scrolled out of sight.
	const isSpinning = hasMore && status === 'loading';
	return <View style={styles.edge}>{isSpinning && <ActivityIndicator aria-label={t('conversation.loadingMore')} color={palette.muted} />}</View>;
}
