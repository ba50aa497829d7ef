import type { Message } from '@bim/state';
import { Text } from 'react-native';
import { MediaContent } from '../../../components/media';
import { useConversationScope } from '../conversation-scope';
import { RichText } from '../text/RichText';
import { summariseMessage } from '../text/summary';
import { useStyles } from './styles';

export function MessageContent({ message }: { message: Message }) {
	const styles = useStyles();
	const { showCard, showMenu } = useConversationScope();
	const { id, kind, body, editedAt } = message;
	if (!body) return <Text style={styles.marker}>{summariseMessage(message)}</Text>;
	return (
		<>
			{/* The key stops a recycled row from handing one message's player to the next. */}
			{kind !== 'text' && kind !== 'system' && <MediaContent key={id} message={message} onLongPress={() => showMenu(message)} />}
			{!!body.text && <RichText text={body.text} mentions={body.mentions} isEdited={editedAt !== null} onPressMention={showCard} />}
		</>
	);
}
