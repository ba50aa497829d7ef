import type { Message } from '@bim/state';
import { cancelMessage, deleteMessage, pinMessage, reactToMessage, retryMessage, selectMyId, useAppDispatch, useAppSelector } from '@bim/state';
import { i18n } from '@bim/text';
import { setStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toast, useOverlay } from '../../../componentUI';

type Addressed = Pick<Message, 'conversationId' | 'id'>;

const addressOf = ({ conversationId, id }: Addressed) => ({ conversationId, messageId: id });

/** Stored and readable, and so fit to be quoted, forwarded, pinned or reacted to. */
export const isLive = (message: Message): boolean => message.status === 'sent' && message.body !== null;

export const hasReacted = (message: Message, emoji: string, memberId: string): boolean =>
	message.reactions.some((reaction) => reaction.emoji === emoji && reaction.memberIds.includes(memberId));

export const copyText = (text: string): void => void setStringAsync(text).then(() => toast.success(i18n.t('copied')), toast.failure);

/** What can be done to a message wherever it is shown. A failure becomes a toast. */
export function useMessageActions() {
	const { t } = useTranslation(['chat', 'common']);
	const dispatch = useAppDispatch();
	const myId = useAppSelector(selectMyId);
	const { confirm } = useOverlay();

	return useMemo(
		() => ({
			retry: (message: Message) => void dispatch(retryMessage(message.id)),
			cancel: (message: Message) => void dispatch(cancelMessage(message.id)),
			copy: (message: Message) => copyText(message.body?.text ?? ''),
			setPinned: (message: Addressed, pinned: boolean) => void dispatch(pinMessage({ ...addressOf(message), pinned })).catch(toast.failure),
			toggleReaction(message: Message, emoji: string) {
				dispatch(reactToMessage({ ...addressOf(message), emoji, on: !hasReacted(message, emoji, myId) })).catch(toast.failure);
			},
			async remove(message: Message) {
				const question = { title: t('actions.deleteTitle'), message: t('actions.deleteMessage'), confirmLabel: t('common:delete') };
				if (await confirm({ ...question, destructive: true })) await dispatch(deleteMessage(addressOf(message))).catch(toast.failure);
			}
		}),
		[dispatch, myId, confirm, t]
	);
}
