import type { Message } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Touchable } from '../../../componentUI';
import { isLive } from '../actions/message-actions';
import { useConversationScope } from '../conversation-scope';
import { useStyles } from './styles';

/** Shown only under a mouse, which is why its buttons may be smaller than a thumb. */
export function HoverActions({ message }: { message: Message }) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const { canWrite, reply, showMenu } = useConversationScope();
	return (
		<View style={styles.hoverBar}>
			{canWrite && isLive(message) && (
				<Touchable feedback="fill" aria-label={t('actions.reply')} onPress={() => reply(message)} style={styles.hoverButton}>
					<Icon name="reply" size={18} tone="muted" />
				</Touchable>
			)}
			<Touchable feedback="fill" aria-label={t('actions.open')} onPress={() => showMenu(message)} style={styles.hoverButton}>
				<Icon name="dots-horizontal" size={18} tone="muted" />
			</Touchable>
		</View>
	);
}
