import type { Conversation, Marks, Participant } from '@bim/client';
import type { MessageKind } from '@bim/domain';
import type { MessageStatus } from '../history/message';

export interface ChatPreview {
	messageId: string;
	senderId: string;
	kind: MessageKind;
	text?: string;
	senderName?: string;
	isDeleted: boolean;
	isUnverified: boolean;
	status: MessageStatus;
}

/** What the member has changed on this device, and the server has yet to hear. */
export interface MarkChanges {
	muted?: boolean;
	pinned?: boolean;
	/** Reading only ever moves the mark forwards; "mark unread" moves it back. */
	read?: { upTo: number; movesBack: boolean };
}

/** What the list needs from a conversation's history, so that the history itself can stay on disk. */
export interface Tally {
	/** The conversation's revision that the cached history has caught up with. */
	revision: number | null;
	/** When other people's latest messages were sent, newest first. */
	incomingTimes: number[];
	oldestAt: number | null;
}

/** A conversation as one member's list holds it. */
export interface Chat {
	id: string;
	conversation: Conversation;
	/** The conversation's preview, opened. The last one stays until the next is ready. */
	preview: ChatPreview | null;
	isPreviewStale: boolean;
	participant: Participant | null;
	markChanges: MarkChanges | null;
	tally: Tally;
}

export function applyMarkChanges({ lastReadAt, muted, pinned }: Marks, changes: MarkChanges | null): Marks {
	const read = changes?.read;
	return {
		lastReadAt: read && (read.movesBack || read.upTo > lastReadAt) ? read.upTo : lastReadAt,
		muted: changes?.muted ?? muted,
		pinned: changes?.pinned ?? pinned
	};
}

export const marksOf = (chat: Chat | undefined): Marks | undefined =>
	chat?.participant ? applyMarkChanges(chat.participant, chat.markChanges) : undefined;
