import type { RoomView } from '@bim/domain';
import type { AdminCommand, Desk } from '../desk/desk';
import { commandOf } from '../desk/desk';
import type { Fact, Standing } from '../desk/display';
import { figureOf, t } from '../desk/words';

export const roomStanding = ({ archived }: RoomView): Standing =>
	archived ? { label: t('rooms.archived'), tone: 'neutral' } : { label: t('rooms.open'), tone: 'good' };

export const roomFacts = (desk: Desk, room: RoomView): Fact[] => [
	{ label: t('rooms.owner'), value: room.ownerName ?? t('rooms.noOwner') },
	{ label: t('sections.members.title'), value: figureOf(room.memberCount) },
	{ label: t('rooms.lastActivity'), value: desk.timeOf(room.lastMessageAt) }
];

export function roomCommands(desk: Desk, { id: conversationId, name, description, archived }: RoomView): AdminCommand[] {
	const reopen = commandOf(desk, { label: t('rooms.unarchive'), icon: 'archive-arrow-up-outline' }, async () => {
		await desk.call('room.unarchive', { conversationId });
		return t('rooms.unarchiveDone', { name });
	});

	const rename = commandOf(desk, { label: t('rename'), icon: 'pencil-outline' }, async () => {
		await desk.fill({
			title: t('rooms.renameTitle'),
			submitLabel: t('save'),
			initial: { name, description: description ?? '' },
			fields: [
				{ name: 'name', kind: 'text', label: t('rooms.name') },
				{ name: 'description', kind: 'paragraph', label: t('rooms.description') }
			],
			submit: (typed) => desk.call('room.update', { conversationId, name: typed.name, description: typed.description.trim() || null })
		});
		return t('saved');
	});

	const addMembers = commandOf(desk, { label: t('rooms.addMembers'), icon: 'account-plus-outline' }, async () => {
		const { memberIds } = await desk.call('room.get', { conversationId });
		const picked = await desk.pick({ title: t('rooms.addMembers'), among: 'members', without: memberIds, submitLabel: t('rooms.add') });
		await desk.call('room.addMembers', { conversationId, memberIds: picked.map(({ value }) => value) });
		return t('rooms.added', { name });
	});

	const warning = { title: t('rooms.archiveTitle', { name }), message: t('rooms.archiveMessage') };
	const archive = commandOf(desk, { label: t('rooms.archive'), icon: 'archive-outline', destructive: true, warning }, async () => {
		await desk.call('room.archive', { conversationId });
		return t('rooms.archiveDone', { name });
	});

	return archived ? [reopen] : [rename, addMembers, archive];
}

export function removeFromRoomCommand(desk: Desk, room: RoomView, { id: memberId, displayName: name }: { id: string; displayName: string }) {
	const warning = { title: t('rooms.removeTitle', { name, room: room.name }), message: t('rooms.removeMessage') };
	return commandOf(desk, { label: t('rooms.remove'), icon: 'account-remove-outline', destructive: true, warning }, async () => {
		await desk.call('room.removeMember', { conversationId: room.id, memberId });
		return t('rooms.removed', { name });
	});
}
