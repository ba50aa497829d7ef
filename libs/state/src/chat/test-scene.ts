import type { Conversation, Marks, Member } from '@bim/client';
import { foldText } from '@bim/domain';
import type { AppThunk } from '../messenger/types';
import { changesReceived, historyRestored, selectHistory } from './history/histories.slice';
import { historyFromNewestPage } from './history/history';
import { tallyOf } from './history/history-sync';
import type { Message } from './history/message';
import { previewOf } from './list/chat-selectors';
import { chatsBecameReadable, chatTallied, conversationsReceived, participantsReceived, previewOpened } from './list/chats.slice';
import { adoptMembers } from './members/load-members';

// Thunks that fill a test store as the server would, so that screens can be tested with no server and no knowledge of the state's shape.

export function givenMember(member: Pick<Member, 'id' | 'displayName'> & Partial<Member>): AppThunk {
	const account = { orgId: 'org', authUserId: null, email: `${member.id}@example.test`, role: 'member', status: 'active' } as const;
	return adoptMembers([
		{ ...account, avatarUrl: null, departmentId: null, sortName: foldText(member.displayName), createdAt: 0, updatedAt: 0, ...member }
	]);
}

export function givenChat(conversation: Pick<Conversation, 'id' | 'type' | 'memberIds'> & Partial<Conversation>, marks?: Partial<Marks>): AppThunk {
	return (dispatch, _getState, { identity: { orgId, memberId } }) => {
		const { id } = conversation;
		const details = { orgId, name: null, description: null, ownerId: null, archived: false, createdAt: 0 };
		const participant = { id, conversationId: id, memberId, joinedAt: 0, updatedAt: 0, lastReadAt: 0, muted: false, pinned: false };
		dispatch(
			conversationsReceived([{ ...details, lastMessageAt: Date.now(), preview: null, revision: 0, pinnedMessageIds: [], ...conversation }])
		);
		dispatch(participantsReceived([{ ...participant, ...marks }]));
		dispatch(historyRestored({ conversationId: id, history: historyFromNewestPage([]) }));
		dispatch(chatsBecameReadable());
	};
}

export function givenMessage(given: Pick<Message, 'id' | 'conversationId' | 'senderId' | 'body'> & Partial<Message>): AppThunk {
	return (dispatch, getState, { identity }) => {
		const id = given.conversationId;
		const times = { createdAt: Date.now(), updatedAt: Date.now(), editedAt: null, deletedAt: null };
		const message: Message = { ...times, kind: 'text', reactions: [], isUnverified: false, status: 'sent', ...given };
		dispatch(changesReceived(id, [message]));
		dispatch(chatTallied({ id, tally: tallyOf(selectHistory(getState(), id), identity.memberId) }));
		dispatch(previewOpened({ id, stored: null, preview: previewOf(message) }));
	};
}
