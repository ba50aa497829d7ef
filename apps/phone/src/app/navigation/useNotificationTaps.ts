import { useEffect } from 'react';
import { useOverlay } from '../componentUI';
import { onNotificationTap } from '../platform/notifier';
import { useShowConversation } from './useShowConversation';

export function useNotificationTaps(): void {
	const showConversation = useShowConversation();
	const { closeSheet } = useOverlay();

	useEffect(
		() =>
			onNotificationTap((conversationId) => {
				closeSheet();
				showConversation(conversationId);
			}),
		[closeSheet, showConversation]
	);
}
