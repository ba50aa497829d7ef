import { openDirectChat, useAppDispatch } from '@bim/state';
import { useTransition } from 'react';
import { toast } from '../../componentUI';
import { useAppNavigation } from '../../navigation/routes';
import { useShowConversation } from '../../navigation/useShowConversation';

/** Goes to the direct conversation with a colleague, which is created when there is none. */
export function useOpenDirectChat() {
	const dispatch = useAppDispatch();
	const navigation = useAppNavigation();
	const showConversation = useShowConversation();
	const [isOpening, startOpening] = useTransition();

	const arrive = (conversationId: string) => void (navigation.isFocused() && showConversation(conversationId));
	const open = (memberId: string) => startOpening(() => dispatch(openDirectChat(memberId)).then(arrive, toast.failure));
	return { open, isOpening };
}
