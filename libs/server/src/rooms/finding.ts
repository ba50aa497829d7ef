import type { RoomView } from '@bim/domain';
import { forbidden, LIMITS, searchKeyFor } from '@bim/domain';
import { compact, uniq } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';
import { readPage, wrongCursor } from '../core/page';
import type { Handler } from '../core/subject';
import { listingsOf } from './listing';
import { readMembers } from './read-members';
import type { Room } from './room';
import { roomIn } from './room';

async function readRoom(org: Org, roomId: string): Promise<Room> {
	const room = roomIn(await org.conversations.doc(roomId).get());
	if (!room) throw forbidden();
	return room;
}

async function viewerOf(org: Org, rooms: Room[]): Promise<(room: Room) => RoomView> {
	const owners = await readMembers(org, uniq(compact(rooms.map(({ ownerId }) => ownerId))));
	return ({ id, name, description, ownerId, archived, memberIds, lastMessageAt }) => {
		const ownerName = owners.find((owner) => owner.id === ownerId)?.displayName ?? null;
		return { id, name, description, ownerId, ownerName, archived, memberCount: memberIds.length, lastMessageAt };
	};
}

export const searchOwnRooms: Handler<'room.search'> = async ({ org, actorId }, { search }) => {
	const key = searchKeyFor(search);
	if (!key) return { conversationIds: [] };
	const mine = listingsOf(org).where(new FieldPath('members', actorId), '==', true);
	const { docs } = await mine.where(new FieldPath('keys', key), '==', true).limit(LIMITS.listPage).select().get();
	return { conversationIds: docs.map(({ id }) => id) };
};

export const listRooms: Handler<'room.list'> = async ({ org }, { search = '', cursor }) => {
	const key = searchKeyFor(search);
	const matching = key ? listingsOf(org).where('searchKeys', 'array-contains', key) : listingsOf(org);
	const { docs, next } = await readPage(matching.select('sortName'), { orderBy: 'sortName', size: LIMITS.listPage, cursor });
	if (docs.length === 0) return { items: [], next };

	const rooms = compact((await firestore().getAll(...docs.map(({ id }) => org.conversations.doc(id)))).map(roomIn));
	return { items: rooms.map(await viewerOf(org, rooms)), next };
};

export const getRoom: Handler<'room.get'> = async ({ org }, { conversationId }) => {
	const room = await readRoom(org, conversationId);
	const view = await viewerOf(org, [room]);
	return { ...view(room), memberIds: room.memberIds };
};

export const listRoomMembers: Handler<'room.members'> = async ({ org }, { conversationId, cursor = '0' }) => {
	const { memberIds } = await readRoom(org, conversationId);
	if (!/^\d+$/.test(cursor)) throw wrongCursor();
	const end = Number(cursor) + LIMITS.listPage;
	const members = await readMembers(org, memberIds.slice(Number(cursor), end));
	return { items: members.map(({ id, displayName, email }) => ({ id, displayName, email })), next: end < memberIds.length ? String(end) : null };
};
