import type { ActionInput } from '@bim/domain';
import { ACTIONS, bodyOfSend, checkInput, forwardedBody } from '@bim/domain';
import type { AppThunk } from '../../messenger/types';
import { serverNow } from '../background/selectors';
import type { Message } from '../history/message';
import { stopTyping } from '../presence/signals';
import { showLatestMessages } from '../view/paging';
import { nextPlace, restoreOutbox, saveEntry } from './outbox-storage';
import type { OutboxEntry } from './outbox.slice';
import { ownMediaIdOf, selectEntry } from './outbox.slice';

export type OutgoingMessage = Omit<ActionInput<'message.send'>, 'id'>;

function enqueue(content: Pick<Message, 'id' | 'conversationId' | 'kind' | 'body'>, forwardOf?: OutboxEntry['forwardOf']): AppThunk<Promise<string>> {
	return async (dispatch, getState, { identity }) => {
		await dispatch(restoreOutbox());
		const now = serverNow(getState());
		const times = { createdAt: now, updatedAt: now, editedAt: null, deletedAt: null };
		const message: Message = { ...content, ...times, senderId: identity.memberId, reactions: [], isUnverified: false, status: 'sending' };
		const needsUpload = ownMediaIdOf({ message, forwardOf }) !== undefined;

		dispatch(showLatestMessages(content.conversationId));
		await dispatch(saveEntry({ id: content.id, message, place: nextPlace(getState()), forwardOf, needsUpload, attempts: 0, isCancelled: false }));
		return content.id;
	};
}

/** Resolves with the message's id once it is safe on the device. Rejects only with the `Refusal` of bad input. */
export function sendMessage(outgoing: OutgoingMessage): AppThunk<Promise<string>> {
	return async (dispatch, _getState, { platform }) => {
		const send = checkInput(ACTIONS['message.send'].input, { ...outgoing, id: platform.randomId() });
		const { id, conversationId, kind } = send;
		dispatch(stopTyping(conversationId));
		return dispatch(enqueue({ id, conversationId, kind, body: bodyOfSend(send) }));
	};
}

export function forwardMessage(original: Message, conversationId: string): AppThunk<Promise<string>> {
	return (dispatch, _getState, { platform }) => {
		const content = { id: platform.randomId(), conversationId, kind: original.kind, body: forwardedBody(original.body ?? {}) };
		return dispatch(enqueue(content, { conversationId: original.conversationId, messageId: original.id }));
	};
}

/** A failed message has left the order, so it joins at the end. */
export function retryMessage(id: string): AppThunk {
	return (dispatch, getState) => {
		const entry = selectEntry(getState(), id);
		if (entry?.message.status !== 'failed') return;
		const message: Message = { ...entry.message, status: 'sending', failure: undefined, createdAt: serverNow(getState()) };
		// The server may have swept the upload since. If it has not, uploading again costs one call.
		const needsUpload = ownMediaIdOf(entry) !== undefined;
		void dispatch(saveEntry({ ...entry, message, needsUpload, place: nextPlace(getState()), attempts: 0 }));
	};
}

export function cancelMessage(id: string): AppThunk {
	return (dispatch, getState) => {
		const entry = selectEntry(getState(), id);
		if (entry && entry.message.status !== 'sent') void dispatch(saveEntry({ ...entry, isCancelled: true }));
	};
}
