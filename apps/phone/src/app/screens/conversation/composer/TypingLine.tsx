import { selectTypingIds, useAppSelector, useMembers } from '@bim/state';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../componentUI';
import { shortName } from '../people/short-name';
import { useStyles } from './styles';

const MOST_NAMED = 2;

/** Keeps its line while empty, so that the messages do not move when someone starts to type. */
export const TypingLine = memo(function TypingLine({ conversationId }: { conversationId: string }) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const typists = useMembers(useAppSelector((state) => selectTypingIds(state, conversationId)));
	const names = typists.map(({ displayName }) => shortName(displayName)).join(', ');
	const label = typists.length > MOST_NAMED ? t('conversation.typingMany') : t('conversation.typing', { names, count: typists.length });
	return (
		<Text variant="caption" aria-live="polite" numberOfLines={1} style={styles.typing}>
			{typists.length > 0 ? label : '\u00a0'}
		</Text>
	);
});
