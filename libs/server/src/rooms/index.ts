import type { Subject } from '../core/subject';
import { createRoom } from './create';
import { setArchived, updateRoom } from './details';
import { getRoom, listRoomMembers, listRooms, searchOwnRooms } from './finding';
import { addMembers } from './joining';
import { leaveRoom, removeMember } from './leaving';

export const rooms: Subject = {
	handlers: {
		'room.create': createRoom,
		'room.update': updateRoom,
		'room.addMembers': addMembers,
		'room.removeMember': removeMember,
		'room.leave': leaveRoom,
		'room.archive': (caller, { conversationId }) => setArchived(caller, conversationId, true),
		'room.unarchive': (caller, { conversationId }) => setArchived(caller, conversationId, false),
		'room.search': searchOwnRooms,
		'room.list': listRooms,
		'room.get': getRoom,
		'room.members': listRoomMembers
	}
};
