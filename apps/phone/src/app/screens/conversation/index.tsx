import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Screen } from '../../componentUI';
import type { ScreenProps } from '../../navigation/routes';
import { useShowConversation } from '../../navigation/useShowConversation';
import { useIsWide } from '../../theme/useIsWide';
import { ConversationBody } from './ConversationBody';
import { ConversationHeader } from './ConversationHeader';

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>) {
	const { conversationId } = params;
	const isWide = useIsWide();
	const showConversation = useShowConversation();

	// When the window grows, the conversation moves beside Chats.
	useFocusEffect(useCallback(() => void (isWide && showConversation(conversationId)), [isWide, showConversation, conversationId]));

	return (
		<Screen fullWidth header={<ConversationHeader conversationId={conversationId} />}>
			<ConversationBody key={conversationId} place={params} />
		</Screen>
	);
}
