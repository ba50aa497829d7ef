import type { SealedMessage } from '@bim/client';
import type { MessageBody, Sealed, StoredPreview } from '@bim/domain';
import type { MessageField, MessagePlace } from '@bim/sealing';
import { messageBinding, UnverifiedError } from '@bim/sealing';
import { groupBy } from 'es-toolkit';
import type { AppThunk } from '../../messenger/types';
import type { Message, Reaction } from '../history/message';
import type { ChatPreview } from '../list/chat';
import { openSealed } from './conversation-keys';

type Place = Omit<MessagePlace, 'orgId'>;

/** Null for a value that was tampered with. */
function openField<Value>(place: Place, field: MessageField, sealed: Sealed): AppThunk<Promise<Value | null>> {
	return async (dispatch, _getState, { identity: { orgId } }) => {
		try {
			return await dispatch(openSealed<Value>(place.conversationId, messageBinding({ ...place, orgId }, field), sealed));
		} catch (error) {
			if (error instanceof UnverifiedError) return null;
			throw error;
		}
	};
}

function openReactions(place: Place, sealedByMember: SealedMessage['reactions']): AppThunk<Promise<Reaction[]>> {
	return async (dispatch) => {
		// Firestore promises no order for a map's keys, and chips should not swap places.
		const members = Object.entries(sealedByMember).sort(([one], [other]) => (one < other ? -1 : 1));
		const opened = members.map(async ([memberId, sealed]) => {
			const emojis = await dispatch(openField<string[]>(place, `reaction:${memberId}`, sealed));
			return (emojis ?? []).map((emoji) => ({ emoji, memberId }));
		});
		const byEmoji = groupBy((await Promise.all(opened)).flat(), ({ emoji }) => emoji);
		return Object.entries(byEmoji).map(([emoji, given]) => ({ emoji, memberIds: given.map(({ memberId }) => memberId) }));
	};
}

export function openMessage(sealed: SealedMessage): AppThunk<Promise<Message>> {
	return async (dispatch) => {
		const { id, conversationId, senderId, kind, createdAt, updatedAt, editedAt, deletedAt } = sealed;
		const place = { conversationId, messageId: id, senderId, kind };
		const body = sealed.body && (await dispatch(openField<MessageBody>(place, 'body', sealed.body)));
		const reactions = body ? await dispatch(openReactions(place, sealed.reactions)) : [];
		const isUnverified = !body && !deletedAt;
		return { id, conversationId, senderId, kind, body, reactions, createdAt, updatedAt, editedAt, deletedAt, isUnverified, status: 'sent' };
	};
}

export function openMessages(sealed: SealedMessage[]): AppThunk<Promise<Message[]>> {
	return (dispatch) => Promise.all(sealed.map((message) => dispatch(openMessage(message))));
}

export function openPreview(conversationId: string, { body: sealed, ...heading }: StoredPreview): AppThunk<Promise<ChatPreview>> {
	return async (dispatch) => {
		const body = sealed && (await dispatch(openField<MessageBody>({ ...heading, conversationId }, 'preview', sealed)));
		return { ...heading, text: body?.text, senderName: body?.senderName, isDeleted: !sealed, isUnverified: !!sealed && !body, status: 'sent' };
	};
}
