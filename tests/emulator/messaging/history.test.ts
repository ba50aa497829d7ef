import { DAY_MS } from '@bim/domain';
import {
	accountChanged,
	conversationClosed,
	conversationOpened,
	deleteMessage,
	editMessage,
	loadMessage,
	loadNewerMessages,
	loadOlderMessages,
	pinMessage,
	reactToMessage,
	searchMessages,
	selectChatIds,
	selectChatPreview,
	selectCheckedInAt,
	selectConversationStatus,
	selectHasNewerMessages,
	selectMessage,
	selectMessageIds,
	selectPinnedMessageIds,
	selectUnreadCount,
	showMessage
} from '@bim/state';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { openMessenger, selectRows, selectTexts } from '../../support/messenger';
import { sendText } from '../../support/people';
import { emptyRoom, numbered, seedMessages, twoColleagues } from './scenes';

let org, ada, ben;
beforeAll(async () => void ({ org, ada, ben } = await twoColleagues()));

const aMinuteApart = (index, now) => now - DAY_MS + index * 60_000;
const selectIsCaughtUp = ({ chats }, id) => id in chats.entities && chats.entities[id].tally.revision === chats.entities[id].conversation.revision;

async function search(phone, query, { conversationId, onFindings, signal = new AbortController().signal } = {}) {
	const reports = [];
	const noteFindings = (findings) => reports.push(findings) && onFindings?.(findings);
	const status = await phone.dispatch(searchMessages({ query, conversationId, signal, onFindings: noteFindings })).catch(() => 'unreachable');
	return { status, found: reports.map(({ hits }) => hits.map(({ message }) => message.body.text)), ...reports.at(-1) };
}

it('pages by 50 through messages whose times tie, and shows changes to the oldest as they happen', async () => {
	const id = await emptyRoom(org, [ada, ben]);
	const ids = await seedMessages(org, id, ada, numbered(230), (_index, now) => now - DAY_MS);
	const phone = await openMessenger(ada);
	await phone.open(id);
	expect(phone.select(selectMessageIds, id)).toHaveLength(50);
	await phone.dispatch(loadOlderMessages(id));
	expect(phone.select(selectMessageIds, id)).toHaveLength(100);
	await phone.persistently(() => phone.scrollToStart(id));
	expect(phone.select(selectMessageIds, id)).toEqual(ids.sort().toReversed());

	const [oldest, next] = ids.map((messageId) => ({ conversationId: id, messageId }));
	await phone.dispatch(editMessage({ ...oldest, text: 'corrected' }));
	await phone.dispatch(reactToMessage({ ...oldest, emoji: '👍', on: true }));
	await ben.call('message.react', { ...oldest, emoji: '👍', on: true });
	await phone.dispatch(pinMessage({ ...oldest, pinned: true }));
	await phone.dispatch(deleteMessage(next));

	const reactions = [{ emoji: '👍', memberIds: [ada.memberId, ben.memberId].sort() }];
	await phone.sees(selectMessage, id, oldest.messageId).toMatchObject({ body: { text: 'corrected' }, editedAt: expect.any(Number), reactions });
	await phone.sees(selectMessage, id, next.messageId).toMatchObject({ body: null, deletedAt: expect.any(Number), isUnverified: false });
	await phone.sees(selectPinnedMessageIds, id).toEqual([oldest.messageId]);

	await phone.goOffline();
	const takenBack = phone.dispatch(reactToMessage({ ...oldest, emoji: '👍', on: false }));
	expect(phone.select(selectMessage, id, oldest.messageId).reactions).toEqual([{ emoji: '👍', memberIds: [ben.memberId] }]);
	await expect(takenBack).rejects.toThrow('did not answer');
	expect(phone.select(selectMessage, id, oldest.messageId).reactions).toEqual(reactions);
});

it('keeps the last 200 messages readable offline, and catches up after short and long absences with no gap', async () => {
	const id = await emptyRoom(org, [ada, ben]);
	const texts = numbered(220);
	const ids = await seedMessages(org, id, ben, texts, aMinuteApart);
	const phone = await openMessenger(ada);
	await phone.sees(selectIsCaughtUp, id).toBe(true);
	await phone.sees(selectUnreadCount, id).toBe(100);

	await phone.goOffline();
	await phone.restart();
	await phone.open(id);
	await expect(phone.scrollToStart(id)).rejects.toThrow();
	expect(phone.select(selectTexts, id)).toEqual(texts.slice(-200));

	await ben.call('message.edit', { conversationId: id, messageId: ids[30], text: (texts[30] = 'edited meanwhile') });
	await ben.call('message.delete', { conversationId: id, messageId: ids[31] });
	texts[31] = null;
	texts.push(...numbered(70, 'missed'));
	await seedMessages(org, id, ben, texts.slice(-70));
	phone.goOnline();
	await phone.sees(selectTexts, id).toEqual(texts.slice(-270));

	await phone.goOffline();
	texts.push(...numbered(410, 'much later'));
	await seedMessages(org, id, ben, texts.slice(-410), (index, now) => now + index);
	phone.goOnline();
	await phone.sees(selectTexts, id).toContain('much later 410');
	await phone.persistently(() => phone.scrollToStart(id));
	expect(phone.select(selectTexts, id)).toEqual(texts);
});

it('searches the cache at once and older history after it, and jumps to a hit without loading what lies between', async () => {
	const id = await emptyRoom(org, [ada, ben]);
	const texts = numbered(340).with(20, 'Meet at the CAFÉ').with(21, '明天的会议取消了').with(330, 'the café is shut');
	const ids = await seedMessages(org, id, ben, texts, aMinuteApart);
	const phone = await openMessenger(ada);
	await phone.sees(selectIsCaughtUp, id).toBe(true);

	const inRoom = await search(phone, 'cafe', { conversationId: id });
	expect(inRoom).toMatchObject({ status: 'done', searchedCount: 340, progress: 1 });
	expect([inRoom.found[0], inRoom.found.at(-1)]).toEqual([['the café is shut'], ['the café is shut', 'Meet at the CAFÉ']]);
	expect((await search(phone, '会议')).hits).toMatchObject([{ message: { id: ids[21] }, ranges: [{ start: 3, end: 5 }] }]);

	const life = new AbortController();
	const cancelled = await search(phone, 'cafe', { conversationId: id, signal: life.signal, onFindings: () => life.abort() });
	expect(cancelled).toMatchObject({ status: 'cancelled', searchedCount: 200 });

	await phone.open(id);
	expect(await phone.dispatch(showMessage(id, randomUUID()))).toBe(false);
	expect(await phone.dispatch(loadMessage(id, ids[100]))).toBe(true);
	await ben.call('message.delete', { conversationId: id, messageId: ids[100] });
	await phone.sees(selectMessage, id, ids[100]).toMatchObject({ body: null });

	expect(await phone.dispatch(showMessage(id, ids[20]))).toBe(true);
	expect(phone.select(selectTexts, id)).toEqual(texts.slice(0, 71));
	while (phone.select(selectHasNewerMessages, id)) await phone.dispatch(loadNewerMessages(id));
	expect(phone.select(selectTexts, id)).toEqual(texts.with(100, null));

	phone.dispatch(conversationClosed(id));
	await phone.goOffline();
	expect(await search(phone, 'is shut')).toMatchObject({ status: 'unreachable', hits: [{ message: { id: ids[330] } }] });
});

it('shows a changed, moved, re-attributed or malformed body as one unverified row each', async () => {
	const [id, otherId] = [await emptyRoom(org, [ada, ben]), await emptyRoom(org, [ada, ben])];
	const ids = await seedMessages(org, id, ben, ['before', 'changed', 're-attributed', 'unknown key', 'malformed', 'after']);
	const [movedId] = await seedMessages(org, otherId, ben, ['moved']);
	const stored = (index) => org.messages(id).doc(ids[index]);
	await stored(1).update({ body: (await stored(0).get()).data().body });
	await stored(2).update({ senderId: ada.memberId });
	await stored(3).update({ 'body.keyVersion': 99 });
	await stored(4).update({ body: 'clear text' });
	await org
		.messages(id)
		.doc(movedId)
		.set((await org.messages(otherId).doc(movedId).get()).data());

	const phone = await openMessenger(ada);
	await phone.open(id);
	const rows = phone.select(selectRows, id).map(({ body, isUnverified }) => (isUnverified ? '?' : body.text));
	expect(rows).toEqual(['before', '?', '?', '?', '?', 'after', '?']);
});

it('fetches keys many to a call, and again after a rotation; then obeys retention and the limit on days offline', async () => {
	const { org, ada, ben, directId } = await twoColleagues();
	const roomId = await emptyRoom(org, [ada, ben]);
	for (const id of [directId, roomId]) await sendText(ben, id, 'old');
	const purgedBefore = Timestamp.now();
	const phone = await openMessenger(ada);
	const keyCalls = () => phone.line.calls.filter(({ action }) => action === 'conversation.keys');
	await phone.sees(selectUnreadCount, roomId).toBe(1);
	await phone.open(directId);
	expect(keyCalls()).toHaveLength(1);

	await ada.call('encryption.rotate', {});
	await seedMessages(org, directId, ben, ['new']);
	await phone.sees(selectTexts, directId).toEqual(['old', 'new']);
	expect(keyCalls()).toHaveLength(2);

	await org.ref.update({ purgedBefore });
	await phone.sees(selectTexts, directId).toEqual(['new']);
	await phone.sees(selectUnreadCount, roomId).toBe(0);
	expect(phone.select(selectChatPreview, roomId)).toBeNull();

	await phone.sees(selectCheckedInAt).not.toBeNull();
	phone.dispatch(accountChanged({ checkedInAt: Date.now() - 31 * DAY_MS }));
	await phone.goOffline();
	expect(phone.select(selectChatIds)).toEqual([]);
	expect(phone.select(selectTexts, directId)).toEqual([]);
	const cachedNames = () => [...phone.platform.cacheStorage.entries.keys()];
	await expect.poll(() => cachedNames().filter((name) => name.includes('chat/') || name.includes(roomId))).toEqual([]);

	phone.goOnline();
	await phone.sees(selectTexts, directId).toContain('new');
});

it('says when a conversation is not yours, and when it cannot be reached', async () => {
	const phone = await openMessenger(ada);
	const bensOwn = await emptyRoom(org, [ben]);
	phone.dispatch(conversationOpened(bensOwn));
	await phone.sees(selectConversationStatus, bensOwn).toBe('gone');

	await phone.goOffline();
	const id = await emptyRoom(org, [ada]);
	phone.dispatch(conversationOpened(id));
	await phone.sees(selectConversationStatus, id).toBe('unreachable');
	phone.goOnline();
	await phone.sees(selectConversationStatus, id).toBe('ready');
});
