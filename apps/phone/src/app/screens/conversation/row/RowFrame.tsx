import type { Message } from '@bim/state';
import { i18n } from '@bim/text';
import type { ReactNode } from 'react';
import { useState } from 'react';
import type { GestureResponderEvent, StyleProp, ViewStyle } from 'react-native';
import { Pressable } from 'react-native';
import { useConversationScope } from '../conversation-scope';
import { HoverActions } from './HoverActions';
import { menuTriggers } from './menu-triggers';
import { useStyles } from './styles';

interface Props {
	message: Message;
	style: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** Makes a row answer to a finger, a mouse and a keyboard, without drawing its content again. */
export function RowFrame({ message, style, children }: Props) {
	const styles = useStyles();
	const scope = useConversationScope();
	const [isHovered, setIsHovered] = useState(false);
	const hasMenu = message.deletedAt === null;
	const showMenu = () => void (hasMenu && scope.showMenu(message));

	function handlePress(event: GestureResponderEvent) {
		if (event.type === 'keyup') showMenu();
		else if (message.status === 'failed') scope.retry(message);
	}

	return (
		<Pressable
			testID="message"
			role="article"
			// iOS hides whatever is inside an accessible element, and media has controls of its own.
			accessible={message.kind === 'text' || message.kind === 'system'}
			onPress={handlePress}
			onPointerEnter={({ nativeEvent }) => setIsHovered(nativeEvent.pointerType === 'mouse')}
			onPointerLeave={() => setIsHovered(false)}
			{...menuTriggers(i18n.t('chat:actions.open'), showMenu)}
			style={({ pressed }) => [styles.row, isHovered && styles.hovered, style, pressed && styles.pressed]}
		>
			{children}
			{isHovered && hasMenu && <HoverActions message={message} />}
		</Pressable>
	);
}
