import { fetchDirectoryPage } from '@bim/client';
import { searchKeyFor, searchKeysOf } from '@bim/domain';
import { firestore } from '@bim/server';
import {
	draftChanged,
	loadChatsNamed,
	loadMembers,
	loadMoreChats,
	markChatRead,
	markChatUnread,
	noteTyping,
	presenceShown,
	selectChatIds,
	selectChatIdsNamed,
	selectChatPreview,
	selectConversation,
	selectConversationStatus,
	selectDraft,
	selectFirstUnreadId,
	selectHasMoreChats,
	selectIsMuted,
	selectMember,
	selectPartnerReadAt,
	selectPresence,
	selectReadOnlyReason,
	selectTypingIds,
	selectUnreadChatCount,
	selectUnreadCount,
	setChatMuted,
	setChatPinned,
	settingsChosen
} from '@bim/state';
import { range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { expect, it, vi } from 'vitest';
import { openMessenger, selectRows } from '../../support/messenger';
import { sendText } from '../../support/people';
import { emptyRoom, twoColleagues, write } from './scenes';

it("agrees on badges, previews and marks across one member's devices", async () => {
	const { org, ada, ben, directId } = await twoColleagues();
	const roomId = await emptyRoom(org, [ada, ben]);
	const [phone, laptop] = [await openMessenger(ada), await openMessenger(ada)];

	await write(laptop, directId, 'done');
	await phone.sees(selectChatPreview, directId).toMatchObject({ text: 'done' });
	expect(phone.select(selectChatIds)).toEqual([directId, roomId]);
	expect(phone.select(selectUnreadCount, directId)).toBe(0);

	const deleted = await sendText(ben, directId, 'not meant for you');
	await ben.call('message.delete', { conversationId: directId, messageId: deleted.id });
	await phone.sees(selectChatPreview, directId).toMatchObject({ isDeleted: true, text: undefined });
	await phone.sees(selectUnreadCount, directId).toBe(1);
	await laptop.sees(selectUnreadChatCount).toBe(1);

	// The phone reads a little offline and the laptop reads further, which the phone's late write must not undo.
	await phone.goOffline();
	await phone.open(directId);
	phone.dispatch(markChatRead(directId));
	phone.dispatch(setChatMuted(directId, true));
	expect(phone.select(selectUnreadCount, directId)).toBe(0);
	expect(phone.select(selectFirstUnreadId, directId)).toBe(deleted.id);
	await phone.restart();
	await sendText(ben, directId, 'sorry');
	await laptop.sees(selectUnreadCount, directId).toBe(2);
	laptop.dispatch(markChatRead(directId));
	await laptop.sees(({ chats }) => chats.entities[directId].markChanges).toBeNull();
	await sendText(ben, directId, 'lunch?');
	phone.goOnline();
	await laptop.sees(selectIsMuted, directId).toBe(true);
	for (const device of [phone, laptop]) await device.sees(selectUnreadCount, directId).toBe(1);

	laptop.dispatch(markChatRead(directId));
	await phone.sees(selectUnreadCount, directId).toBe(0);
	phone.dispatch(markChatUnread(directId));
	phone.dispatch(setChatPinned(roomId, true));
	await laptop.sees(selectUnreadCount, directId).toBe(1);
	await laptop.sees(selectChatIds).toEqual([roomId, directId]);
});

it('shows a colleague online, typing and having read, and makes the chat read-only once they are suspended', async () => {
	const { ada, ben, directId } = await twoColleagues();
	const [adas, bens] = [await openMessenger(ada), await openMessenger(ben)];
	await Promise.all([adas.open(directId), bens.open(directId)]);
	adas.dispatch(presenceShown(ben.memberId));
	await adas.sees(selectPresence, ben.memberId).toMatchObject({ isOnline: true });

	async function sendAndHaveRead(text) {
		const { createdAt } = await sendText(ada, directId, text);
		await bens.sees(selectUnreadCount, directId).toBe(1);
		bens.dispatch(markChatRead(directId));
		await bens.sees(({ chats }) => chats.entities[directId].markChanges).toBeNull();
		return createdAt;
	}
	const readAt = await sendAndHaveRead('with a receipt');
	await adas.sees(selectPartnerReadAt, directId).toBe(readAt);
	bens.dispatch(settingsChosen({ sendReceipts: false }));
	await sendAndHaveRead('without one');

	bens.dispatch(noteTyping(directId));
	await adas.sees(selectTypingIds, directId).toEqual([ben.memberId]);
	expect(adas.select(selectPartnerReadAt, directId)).toBe(readAt);
	await write(bens, directId, 'typed');
	await adas.sees(selectTypingIds, directId).toEqual([]);

	bens.platform.foreground.set(false);
	await adas.sees(selectPresence, ben.memberId).toMatchObject({ isOnline: false });

	await ada.call('member.suspend', { memberId: ben.memberId });
	await adas.sees(selectReadOnlyReason, directId).toBe('suspended');
	await expect(sendText(ada, directId, 'any news?')).rejects.toMatchObject({ reason: 'readOnly', message: expect.stringContaining('suspended') });
});

it('pages through every chat, finds and pins those not yet loaded, starts from a few, and drops a room on removal', async () => {
	const { org, ada, ben, directId } = await twoColleagues();
	const { id: oldRoomId } = await ben.call('room.create', { name: 'Café Zürich', memberIds: [ada.memberId] });
	await Promise.all(range(68).map(() => emptyRoom(org, [ada])));
	const phone = await openMessenger(ada);
	await phone.sees(selectChatIds).toHaveLength(30);

	for (const [name, id] of Object.entries({ zurich: oldRoomId, 'ben i': directId })) {
		expect(phone.select(selectChatIdsNamed, name)).toEqual([]);
		await phone.dispatch(loadChatsNamed(name));
		expect(phone.select(selectChatIdsNamed, name)).toEqual([id]);
	}
	phone.dispatch(setChatPinned(directId, true));
	const laptop = await openMessenger(ada);
	await laptop.sees((state) => selectChatIds(state)[0]).toBe(directId);
	await laptop.close();

	for (const length of [61, 70]) {
		await phone.dispatch(loadMoreChats());
		await phone.sees(selectChatIds).toHaveLength(length);
	}
	expect(phone.select(selectHasMoreChats)).toBe(false);

	await phone.goOffline();
	const cacheReads = vi.spyOn(phone.platform.cacheStorage, 'getItem');
	await phone.restart();
	await phone.sees(selectChatIds).toHaveLength(31);
	expect(cacheReads.mock.calls.filter(([name]) => /chat\/|history\//.test(name))).toHaveLength(31);
	expect(phone.select(selectMember, ben.memberId).displayName).toBe('Ben Ito');
	while (phone.select(selectHasMoreChats)) await phone.dispatch(loadMoreChats());
	expect(phone.select(selectChatIds)).toHaveLength(70);

	phone.goOnline();
	await phone.open(oldRoomId);
	phone.dispatch(draftChanged({ conversationId: oldRoomId, text: 'half a thought' }));
	await ben.call('room.removeMember', { conversationId: oldRoomId, memberId: ada.memberId });
	await phone.sees(selectConversationStatus, oldRoomId).toBe('gone');
	expect([selectConversation, selectDraft, selectRows].map((selector) => phone.select(selector, oldRoomId))).toEqual([undefined, undefined, []]);
	await expect.poll(() => [...phone.platform.cacheStorage.entries.keys()].filter((name) => name.includes(oldRoomId))).toEqual([]);
});

it('lists the directory in pages, and keeps members current through a change too large for its listener', async () => {
	const { org, ada, ben } = await twoColleagues();
	const ids = range(60).map((number) => `twin${number}`);
	const model = { ...(await org.members.doc(ben.memberId).get()).data(), authUserId: null, sortName: 'zoe', searchKeys: searchKeysOf('Zoë') };
	const nameAll = (displayName) =>
		ids
			.reduce(
				(batch, id) => batch.set(org.members.doc(id), { ...model, displayName, updatedAt: FieldValue.serverTimestamp() }),
				firestore().batch()
			)
			.commit();
	await nameAll('Zoë');
	const phone = await openMessenger(ada);
	const pageOf = (search, after = null) => phone.dispatch((_dispatch, _getState, link) => fetchDirectoryPage(link, searchKeyFor(search), after));

	const first = await pageOf('ZOE');
	expect([...first, ...(await pageOf('ZOE', first[49]))].map(({ id }) => id)).toEqual(ids.toSorted());
	expect((await pageOf('')).map(({ displayName }) => displayName).slice(0, 2)).toEqual(['Ada Okafor', 'Ben Ito']);

	await phone.dispatch(loadMembers(ids));
	expect(phone.select(selectMember, ids[0])).not.toHaveProperty('searchKeys');
	await nameAll('Zoë Married');
	await phone.sees((state) => ids.filter((id) => selectMember(state, id).displayName !== 'Zoë Married')).toEqual([]);
});
