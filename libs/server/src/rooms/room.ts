import type { AuditAction, ConversationDoc, Loaded } from '@bim/domain';
import { forbidden, Refusal, toLoaded } from '@bim/domain';
import { i18n } from '@bim/text';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { stageAudit } from '../audit/stage-audit';
import { firestore } from '../core/firebase';
import type { Writer } from '../core/org';
import type { Actor, Caller } from '../core/subject';
import { stageMessage } from '../messages/stage-message';

/** A room's `memberIds` are in the order of joining. */
export type Room = Loaded<ConversationDoc> & { name: string };

export const notice = i18n.getFixedT(null, 'rooms', 'notices');

export function roomIn(snapshot: DocumentSnapshot): Room | undefined {
	const conversation = snapshot.data() as ConversationDoc | undefined;
	return conversation?.type === 'room' ? (toLoaded(snapshot.id, conversation) as Room) : undefined;
}

const isAdmin = (caller: Caller) => caller.member.role === 'admin';

/** Runs a change that only the room's owner or an admin may make. */
export function manageRoom(caller: Caller, roomId: string, change: (transaction: Transaction, room: Room) => Promise<void>): Promise<void> {
	return firestore().runTransaction(async (transaction) => {
		const room = roomIn(await transaction.get(caller.org.conversations.doc(roomId)));
		if (!room || (room.ownerId !== caller.actorId && !isAdmin(caller))) throw forbidden();
		await change(transaction, room);
	});
}

export function requireNotArchived(room: Room): void {
	if (room.archived) throw new Refusal('readOnly', 'This room is archived. Unarchive it to change it.');
}

/** Tells the room of a change, as a system message. */
export function stageNotice(writer: Writer, { org, actorId }: Actor, roomId: string, ...sentences: string[]): Promise<void> {
	const body = { text: sentences.join(' ') };
	return stageMessage(writer, org, { id: randomUUID(), conversationId: roomId, senderId: actorId, kind: 'system', body });
}

export function stageAuditIfAdmin(writer: Writer, caller: Caller, action: AuditAction, { id, name }: Pick<Room, 'id' | 'name'>, detail = {}): void {
	if (isAdmin(caller)) stageAudit(writer, caller, action, id, { name, ...detail });
}
