import { pick } from 'es-toolkit';
import { stageAudit } from '../audit/stage-audit';
import type { Caller, Handler } from '../core/subject';
import { stageListing } from './listing';
import { manageRoom, notice, requireNotArchived, stageAuditIfAdmin, stageNotice } from './room';

export const updateRoom: Handler<'room.update'> = (caller, { conversationId, ...change }) =>
	manageRoom(caller, conversationId, async (transaction, room) => {
		requireNotArchived(room);
		const { name = room.name, description = room.description } = change;
		const details = { name, description: description?.trim() || null };
		const changed = (['name', 'description'] as const).filter((field) => details[field] !== room[field]);
		if (changed.length === 0) return;

		transaction.update(caller.org.conversations.doc(room.id), details);
		stageListing(transaction, caller.org, { ...room, name });
		stageAuditIfAdmin(transaction, caller, 'room.update', room, { before: pick(room, changed), after: pick(details, changed) });
		const sentences = changed.map((field) => notice(`changed.${field}`, { actor: caller.member.displayName, name }));
		await stageNotice(transaction, caller, room.id, ...sentences);
	});

/** Audited whoever does it, since it silences the room for everyone. */
export const setArchived = (caller: Caller, roomId: string, archived: boolean) =>
	manageRoom(caller, roomId, async (transaction, room) => {
		if (room.archived === archived) return;
		transaction.update(caller.org.conversations.doc(roomId), { archived });
		stageAudit(transaction, caller, archived ? 'room.archive' : 'room.unarchive', roomId, { name: room.name });
		await stageNotice(transaction, caller, roomId, notice(archived ? 'archived' : 'unarchived', { actor: caller.member.displayName }));
	});
