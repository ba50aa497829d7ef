import {
	cancelMessage,
	draftChanged,
	forwardMessage,
	retryMessage,
	selectChatPreview,
	selectDraft,
	selectStorageFailed,
	selectUnsentCount
} from '@bim/state';
import { EventEmitter, once } from 'node:events';
import { beforeAll, expect, it } from 'vitest';
import { openMessenger, selectRows, selectTexts } from '../../support/messenger';
import { emptyRoom, storedMessages, twoColleagues, write } from './scenes';

let org, ada, ben;
beforeAll(async () => void ({ org, ada, ben } = await twoColleagues()));

const selectStatuses = (state, id) => selectRows(state, id).map(({ body, status }) => `${body?.text}: ${status}`);
const sendsOf = (phone) => phone.line.calls.filter(({ action }) => action === 'message.send');
const storedIds = async (id) => (await storedMessages(org, id)).map((message) => message.id);
const storedEntries = (phone) => [...phone.platform.settingsStorage.entries.keys()].filter((name) => name.includes('outbox/'));

async function adaInARoom() {
	const id = await emptyRoom(org, [ada, ben]);
	const phone = await openMessenger(ada);
	await phone.open(id);
	return { id, phone };
}

function holdNextCall(phone) {
	const gate = new EventEmitter();
	phone.line.faults.push(once(gate, 'open'));
	return () => gate.emit('open');
}

it('shows one sent row when the reply is lost', async () => {
	const { id, phone } = await adaInARoom();
	phone.line.faults.push('loseReply', 'loseReply', 'loseReply');
	const messageId = await write(phone, id, 'on my way');

	await phone.sees(selectStatuses, id).toEqual(['on my way: sent']);
	expect(await storedIds(id)).toEqual([messageId]);
	await expect.poll(() => storedEntries(phone)).toEqual([]);
});

it('keeps messages written offline through a crash, spends no attempt, and sends them in order behind a slow first one', async () => {
	const { id, phone } = await adaInARoom();
	const bensPhone = await openMessenger(ben);
	await bensPhone.open(id);
	await phone.restart();
	await phone.goOffline();
	for (const text of ['1', '2', '3']) await write(phone, id, text);

	await phone.crashAndRestart();
	await phone.open(id);
	expect(phone.select(selectStatuses, id)).toEqual(['1: sending', '2: sending', '3: sending']);
	expect(phone.select(selectChatPreview, id)).toMatchObject({ text: '3', status: 'sending' });
	expect(phone.select(selectUnsentCount)).toBe(3);
	expect(sendsOf(phone)).toEqual([]);

	const release = holdNextCall(phone);
	phone.goOnline();
	const elsewhere = await emptyRoom(org, [ada]);
	await write(phone, elsewhere, 'not held up');
	await expect.poll(() => storedIds(elsewhere)).toHaveLength(1);
	expect(await storedIds(id)).toEqual([]);

	release();
	await phone.sees(selectStatuses, id).toEqual(['1: sent', '2: sent', '3: sent']);
	await bensPhone.sees(selectTexts, id).toEqual(['1', '2', '3']);
});

it('fails a message after three unanswered attempts, lets the next one pass, and sends it on a retry', async () => {
	const { id, phone } = await adaInARoom();
	phone.line.faults.push('dropRequest', 'dropRequest', 'dropRequest');
	const first = await write(phone, id, 'first');
	await write(phone, id, 'second');

	await phone.sees(selectStatuses, id).toEqual(['second: sent', 'first: failed']);
	expect(sendsOf(phone).map(({ input }) => input.text)).toEqual(['first', 'first', 'first', 'second']);

	phone.dispatch(retryMessage(first));
	await phone.sees(selectStatuses, id).toEqual(['second: sent', 'first: sent']);
});

it('fails a refused message at once with the reason, and never queues one that is too long', async () => {
	const { id, phone } = await adaInARoom();
	await expect(write(phone, id, 'x'.repeat(4001))).rejects.toMatchObject({ reason: 'invalid', field: 'text' });
	await org.conversations.doc(id).update({ archived: true });
	await write(phone, id, 'anyone here?');

	await phone.sees(selectRows, id).toMatchObject([{ status: 'failed', failure: { reason: 'readOnly' } }]);
	expect(sendsOf(phone)).toHaveLength(1);
});

it('never sends a message that was cancelled offline, and sends the other with no tap', async () => {
	const { id, phone } = await adaInARoom();
	await phone.goOffline();
	phone.dispatch(cancelMessage(await write(phone, id, 'regretted')));
	const kept = await write(phone, id, 'kept');
	phone.goOnline();

	await phone.sees(selectStatuses, id).toEqual(['kept: sent']);
	await expect.poll(() => storedEntries(phone)).toEqual([]);
	expect(await storedIds(id)).toEqual([kept]);
});

it('stops a cancelled message whose send reaches the server afterwards', async () => {
	const { id, phone } = await adaInARoom();
	const release = holdNextCall(phone);
	const messageId = await write(phone, id, 'too hasty');
	await expect.poll(() => sendsOf(phone)).toHaveLength(1);
	phone.dispatch(cancelMessage(messageId));
	await expect.poll(() => storedEntries(phone)).toEqual([]);

	release();
	await expect.poll(() => sendsOf(phone)[0].status).toBe(400);
	expect(await storedIds(id)).toEqual([]);
	expect(phone.select(selectRows, id)).toEqual([]);
});

it("lets two tabs share a device: neither loses the other's message, nor sends one that the other cancelled", async () => {
	const { id, phone: tab } = await adaInARoom();
	const { settingsStorage, deviceKey } = tab.platform;
	const otherTab = await openMessenger(ada, { settingsStorage, deviceKey });
	await Promise.all([tab.goOffline(), otherTab.goOffline()]);
	const sent = [await write(tab, id, 'from one tab'), await write(otherTab, id, 'from the other')];
	const cancelled = await write(tab, id, 'regretted');
	await otherTab.crashAndRestart();
	await otherTab.sees(selectUnsentCount).toBe(3);

	tab.dispatch(cancelMessage(cancelled));
	sent.push(await write(tab, id, 'last'));
	otherTab.goOnline();
	await otherTab.sees(selectUnsentCount).toBe(0);
	tab.goOnline();
	await tab.sees(selectUnsentCount).toBe(0);
	expect((await storedIds(id)).sort()).toEqual(sent.sort());
});

it('still sends from a full device, and says that nothing is being saved', async () => {
	const { id, phone } = await adaInARoom();
	phone.platform.settingsStorage.isFull = true;
	await write(phone, id, 'no room left');

	await phone.sees(selectStatuses, id).toEqual(['no room left: sent']);
	expect(phone.select(selectStorageFailed)).toBe(true);
});

it('forwards through the outbox, and brings a draft back after a crash', async () => {
	const { id, phone } = await adaInARoom();
	const target = await emptyRoom(org, [ada, ben]);
	phone.dispatch(draftChanged({ conversationId: id, text: 'about Friday' }));
	await write(phone, id, 'pass it on');
	await phone.sees(selectUnsentCount).toBe(0);
	await phone.goOffline();
	await phone.dispatch(forwardMessage(phone.select(selectRows, id)[0], target));

	await phone.crashAndRestart();
	expect(phone.select(selectDraft, id)).toEqual({ text: 'about Friday' });
	phone.goOnline();
	await phone.open(target);
	await phone.sees(selectRows, target).toMatchObject([{ status: 'sent', body: { text: 'pass it on', forwarded: true } }]);
});
