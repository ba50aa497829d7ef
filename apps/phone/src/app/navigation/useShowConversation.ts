import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppNavigation } from './routes';

const SIDE_BY_SIDE = { width: 740, height: 480 };

/** Whether Chats and a conversation fit side by side. A phone on its side is wide enough, but too low. */
export function useIsWide(): boolean {
	const { width, height } = useWindowDimensions();
	return width >= SIDE_BY_SIDE.width && height >= SIDE_BY_SIDE.height;
}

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
