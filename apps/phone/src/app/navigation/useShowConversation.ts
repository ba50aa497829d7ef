import { useCallback } from 'react';
import { useIsWide } from '../theme/useIsWide';
import { useAppNavigation } from './routes';

/** Opens a conversation from anywhere: beside Chats on a wide window, and otherwise straight above it, so that Back leads there. */
export function useShowConversation() {
	const navigation = useAppNavigation();
	const isWide = useIsWide();
	return useCallback(
		(conversationId: string, messageId?: string) => {
			const place = { conversationId, messageId };
			navigation.navigate('Tabs', { screen: 'Chats', params: isWide ? place : {} }, { pop: true });
			if (!isWide) navigation.navigate('Conversation', place);
		},
		[navigation, isWide]
	);
}

/** Returns to Chats, with no conversation open above or beside it. */
export function useShowChats() {
	const navigation = useAppNavigation();
	return useCallback(() => navigation.navigate('Tabs', { screen: 'Chats', params: {} }, { pop: true }), [navigation]);
}
