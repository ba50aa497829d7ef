import * as z from 'zod';
import { cursorField, idField, lineUpTo, millisField, searchField, textUpTo } from '../fields';
import { LIMITS } from '../limits';
import { created, defineActions, nothing, pageOf } from './define';

const roomNameField = lineUpTo('Room name', LIMITS.nameLength);
const descriptionField = textUpTo('Description', LIMITS.descriptionLength);
const memberIdsField = z.array(idField).max(LIMITS.roomMembers, `A room holds at most ${LIMITS.roomMembers} members.`);
const oneRoom = z.object({ conversationId: idField });

const roomView = z.object({
	id: idField,
	name: z.string(),
	description: z.string().nullable(),
	ownerId: idField.nullable(),
	ownerName: z.string().nullable(),
	archived: z.boolean(),
	memberCount: z.int(),
	lastMessageAt: millisField
});

export type RoomView = z.output<typeof roomView>;

export const roomActions = defineActions({
	'room.create': {
		summary: 'Creates a room that you own, with members from any department. With an `id`, a repeat gives the same room and changes nothing.',
		access: 'member',
		input: z.object({
			id: z.guid('A room id must be a UUID.').optional(),
			name: roomNameField,
			description: descriptionField.nullish(),
			memberIds: memberIdsField
		}),
		output: created
	},
	'room.update': {
		summary: "Changes a room's name or description.",
		access: 'ownerOrAdmin',
		input: oneRoom.extend({ name: roomNameField.optional(), description: descriptionField.nullish() }),
		output: nothing
	},
	'room.addMembers': {
		summary: "Adds members, who can then read the room's history.",
		access: 'ownerOrAdmin',
		input: oneRoom.extend({ memberIds: memberIdsField.min(1) }),
		output: nothing
	},
	'room.removeMember': {
		summary: 'Takes a member out of a room.',
		access: 'ownerOrAdmin',
		input: oneRoom.extend({ memberId: idField }),
		output: nothing
	},
	'room.leave': { summary: 'Takes you out of a room.', access: 'participant', input: oneRoom, output: nothing },
	'room.archive': { summary: 'Makes a room read-only.', access: 'ownerOrAdmin', input: oneRoom, output: nothing },
	'room.unarchive': { summary: 'Opens an archived room again.', access: 'ownerOrAdmin', input: oneRoom, output: nothing },
	'room.search': {
		summary: 'Finds your own rooms by name.',
		access: 'member',
		reads: true,
		input: z.object({ search: searchField }),
		output: z.object({ conversationIds: z.array(idField) })
	},
	'room.list': {
		summary: "Gives a page of all the organisation's rooms, without their messages.",
		access: 'admin',
		reads: true,
		input: z.object({ search: searchField.optional(), cursor: cursorField.optional() }),
		output: pageOf(roomView)
	},
	'room.get': {
		summary: 'Gives any room and who is in it, without its messages.',
		access: 'admin',
		reads: true,
		input: oneRoom,
		output: roomView.extend({ memberIds: z.array(idField) })
	},
	'room.members': {
		summary: "Gives a page of any room's members, longest-standing first.",
		access: 'admin',
		reads: true,
		input: oneRoom.extend({ cursor: cursorField.optional() }),
		output: pageOf(z.object({ id: idField, displayName: z.string(), email: z.string() }))
	}
});
