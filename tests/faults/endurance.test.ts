import { MINUTE_MS } from '@bim/domain';
import { loadOlderMessages, retryMessage, selectHasOlderMessages, selectUnsentCount } from '@bim/state';
import { delay, groupBy, range, round, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import pMap from 'p-map';
import { expect, it } from 'vitest';
import { withoutTriggers } from '../../bench/support/scenes';
import { storedMessages } from '../emulator/messaging/scenes';
import { selectTexts } from '../support/messenger';
import { liveHeap } from './live-heap';
import { openOffice, takeATurn } from './office';
import { workerReports } from './workers';

const CLIENTS = 100;
const MINUTES = 10;
const PAUSE_MS = 250;

/** The emulator checks every listener at every write, so it sets the pace. */
const MOST_ON_THEIR_WAY = 3;

/** By then the code is compiled, and most clients have sent something. */
const WARM_AFTER_MINUTES = 3;
const MOST_GROWTH = 1.1;

const inMegabytes = (bytes) => round(bytes / 1e6, 1);

/** These phones keep their disks in memory, and what is on a disk is meant to grow. */
function heapOf(phones) {
	const disks = phones.flatMap(({ platform }) => [platform.settingsStorage, platform.cacheStorage]);
	for (const { line } of phones) line.calls.length = 0;
	return liveHeap() - sumBy(disks, ({ entries }) => sumBy([...entries.values()], (value) => value.length));
}

/** Taps whatever has failed, noting it in `tapped`, and gives the number of messages on their way. */
function tendOutboxes(phones, tapped) {
	return sumBy(phones, (phone) => {
		const failed = phone.select(({ outbox }) => Object.values(outbox.entities).filter(({ message }) => message.status === 'failed'));
		for (const { id } of failed) {
			tapped.add(id);
			phone.dispatch(retryMessage(id));
		}
		return phone.select(selectUnsentCount);
	});
}

async function chat(phones) {
	const turns = fc.sample(fc.tuple(fc.nat(CLIENTS - 1), fc.nat(1)), { seed: 1, numRuns: (MINUTES * MINUTE_MS) / PAUSE_MS, unbiased: true });
	const [written, tapped, heapByMinute, startedAt] = [[], new Set(), [heapOf(phones)], Date.now()];
	for (const minute of range(1, MINUTES + 1)) {
		while (Date.now() < startedAt + minute * MINUTE_MS && turns.length > 0) {
			await delay(PAUSE_MS);
			if (tendOutboxes(phones, tapped) >= MOST_ON_THEIR_WAY) continue;
			const [client, conversation] = turns.pop();
			const [phone, text] = [phones[client], `message ${written.length + 1}`];
			const conversationId = phone.conversationIds[conversation];
			written.push({ id: await takeATurn(phone, conversationId, text), senderId: phone.memberId, conversationId, text });
		}
		heapByMinute.push(heapOf(phones));
		console.log(`Minute ${minute}: ${written.length} messages written, and the clients hold ${inMegabytes(heapByMinute[minute])} MB`);
	}
	await expect.poll(() => tendOutboxes(phones, tapped)).toBe(0);
	return { written, tapped, heapByMinute, startedAt };
}

async function checkConversation(org, phones, conversationId, written, tapped) {
	const storedIds = (await storedMessages(org, conversationId)).map(({ id }) => id);
	expect(storedIds.toSorted()).toEqual(written.map(({ id }) => id).toSorted());
	const stored = storedIds.map((id) => written.find((message) => message.id === id));
	const bySender = (messages) =>
		groupBy(
			messages.filter(({ id }) => !tapped.has(id)),
			({ senderId }) => senderId
		);
	expect(bySender(stored)).toEqual(bySender(written));

	const readers = phones.filter(({ conversationIds }) => conversationIds.includes(conversationId));
	await pMap(readers, async (phone) => {
		await phone.open(conversationId);
		while (phone.select(selectHasOlderMessages, conversationId)) await phone.dispatch(loadOlderMessages(conversationId));
		await phone.sees(selectTexts, conversationId).toEqual(stored.map(({ text }) => text));
	});
	return readers.length * stored.length;
}

function workerMemorySince(time) {
	const reports = workerReports().filter(({ at }) => at >= time);
	return Object.values(groupBy(reports, ({ pid }) => pid)).map((own) => ({
		name: own[0].name,
		first: inMegabytes(own[0].heap),
		last: inMegabytes(own.at(-1).heap),
		mostResident: inMegabytes(Math.max(...own.map(({ resident }) => resident))),
		wasWarm: workerReports().some(({ pid, at }) => pid === own[0].pid && at < time - MINUTE_MS)
	}));
}

it(`loses and doubles nothing, and keeps memory level, while ${CLIENTS} clients chat for ${MINUTES} minutes`, async () => {
	const { org, phones } = await withoutTriggers(() => openOffice(CLIENTS));
	const { written, tapped, heapByMinute, startedAt } = await chat(phones);
	const workers = workerMemorySince(startedAt + WARM_AFTER_MINUTES * MINUTE_MS);
	console.table(workers);

	const conversations = Object.entries(groupBy(written, ({ conversationId }) => conversationId));
	const copies = await pMap(conversations, ([id, messages]) => checkConversation(org, phones, id, messages, tapped), { concurrency: 4 });
	console.log(`${written.length} messages stored once, ${sumBy(copies, Number)} copies shown in order, ${tapped.size} needed a tap`);

	expect.soft(heapByMinute.at(-1)).toBeLessThan(heapByMinute[WARM_AFTER_MINUTES] * MOST_GROWTH);
	const warm = workers.filter(({ wasWarm }) => wasWarm);
	expect(warm.map(({ name }) => name)).toEqual(expect.arrayContaining(['api', 'messageCreated']));
	expect(warm.filter(({ first, last }) => last > first * MOST_GROWTH)).toEqual([]);
});
