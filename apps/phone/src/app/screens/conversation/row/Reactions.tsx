import type { Message } from '@bim/state';
import { i18n } from '@bim/text';
import { Text, View } from 'react-native';
import { Touchable } from '../../../componentUI';
import { useConversationScope } from '../conversation-scope';
import { useStyles } from './styles';

export function Reactions({ message }: { message: Message }) {
	const styles = useStyles();
	const { myId, canWrite, toggleReaction, showMenu } = useConversationScope();
	return (
		<View style={styles.reactions}>
			{message.reactions.map(({ emoji, memberIds }) => {
				const isMine = memberIds.includes(myId);
				return (
					<Touchable
						key={emoji}
						role="checkbox"
						aria-checked={isMine}
						aria-label={i18n.t('chat:message.reaction', { emoji, count: memberIds.length })}
						onPress={() => (canWrite ? toggleReaction(message, emoji) : showMenu(message))}
						onLongPress={() => showMenu(message)}
						style={styles.reactionTarget}
					>
						<View style={[styles.reaction, isMine && styles.ownReaction]}>
							<Text style={styles.reactionEmoji}>{emoji}</Text>
							<Text style={styles.reactionCount}>{memberIds.length}</Text>
						</View>
					</Touchable>
				);
			})}
		</View>
	);
}
