import { LIMITS, participantId } from '@bim/domain';
import {
	cancelMessage,
	conversationClosed,
	conversationOpened,
	markChatRead,
	retryMessage,
	selectChatPreview,
	selectConversation,
	selectNewestIncomingAt,
	selectUnreadCount,
	selectViewIds
} from '@bim/state';
import { delay, range, sumBy } from 'es-toolkit';
import { expect } from 'vitest';
import { openMessenger, selectRows } from '../../support/messenger';
import { emptyRoom, storedMessages, twoColleagues, write } from './scenes';

export const DEVICES = 4;
export const CONVERSATIONS = 2;

const selectUnsettled = ({ outbox }) => Object.values(outbox.entities).filter(({ message }) => message.status !== 'sent');
const selectHasUnsavedMarks = ({ chats }) => Object.values(chats.entities).some(({ markChanges }) => markChanges);

/** Two members with two phones each, and beside them the model: a plain record of what they wrote and read. */
export class World {
	/** In the order of writing. */
	written = [];
	readings = [];

	static async create(totals) {
		const { org, ada, ben, directId } = await twoColleagues();
		const conversationIds = [directId, await emptyRoom(org, [ada, ben])];
		const phones = [];
		for (const person of [ada, ada, ben, ben]) phones.push(Object.assign(await openMessenger(person), { memberId: person.memberId }));
		for (const phone of phones) await phone.sees(selectConversation, directId).toBeDefined();
		return Object.assign(new World(), { org, conversationIds, phones, totals });
	}

	async send(device, conversation, count) {
		const [phone, conversationId] = [this.phones[device], this.conversationIds[conversation]];
		for (const text of range(count).map(() => `message ${++this.totals.messages}`)) {
			this.written.push({ id: await write(phone, conversationId, text), phone, conversationId, text, keepsItsPlace: true });
		}
	}

	read(device, conversation) {
		const [phone, conversationId] = [this.phones[device], this.conversationIds[conversation]];
		if (phone.select(selectUnreadCount, conversationId) === 0) return;
		this.readings.push({ phone, conversationId, upTo: phone.select(selectNewestIncomingAt, conversationId) });
		phone.dispatch(markChatRead(conversationId));
		expect(phone.select(selectUnreadCount, conversationId)).toBe(0);
	}

	/** Opens a conversation, or closes it, since open and closed ones are kept current in different ways. */
	look(device, conversation) {
		const [phone, conversationId] = [this.phones[device], this.conversationIds[conversation]];
		phone.dispatch(
			phone.select(selectViewIds).includes(conversationId) ? conversationClosed(conversationId) : conversationOpened(conversationId)
		);
	}

	misbehave(device, faults) {
		this.totals.faults += faults.length;
		this.phones[device].line.faults.push(...faults.map((fault) => (fault === 'slow' ? { then: (proceed) => setTimeout(proceed, 400) } : fault)));
	}

	async goOffline(device) {
		if (this.phones[device].platform.network.get()) this.totals.offlineSpells += 1;
		await this.phones[device].goOffline();
	}

	goOnline(device) {
		this.phones[device].goOnline();
	}

	async restart(device, isCrash) {
		const phone = this.phones[device];
		this.totals.restarts += 1;
		// A crash may cost the last second of reading, but never a message.
		for (const reading of this.readings) reading.mayBeLost ||= isCrash && reading.phone === phone;
		await (isCrash ? phone.crashAndRestart() : phone.restart());
	}

	async cancel(device) {
		const phone = this.phones[device];
		const entry = phone.select(selectUnsettled).find(({ isCancelled }) => !isCancelled);
		if (!entry) return;
		this.totals.cancelled += 1;
		this.written.find(({ id }) => id === entry.id).isCancelled = true;
		phone.dispatch(cancelMessage(entry.id));
		await this.pause(0);
	}

	retry(device) {
		const phone = this.phones[device];
		for (const entry of phone.select(selectUnsettled).filter(({ message, isCancelled }) => message.status === 'failed' && !isCancelled)) {
			expect(entry).toMatchObject({ attempts: 3, message: { failure: { reason: 'unanswered' } } });
			this.totals.failed += 1;
			this.written.find(({ id }) => id === entry.id).keepsItsPlace = false;
			phone.dispatch(retryMessage(entry.id));
		}
	}

	pause(milliseconds) {
		return delay(milliseconds);
	}

	retryAndCountUnsettled() {
		for (const device of range(DEVICES)) this.retry(device);
		return sumBy(this.phones, (phone) => phone.select(selectUnsettled).length + Number(phone.select(selectHasUnsavedMarks)));
	}

	/** Every phone comes back online, and its owner taps whatever has failed. Faults that are still due do strike. */
	async settleAndCheck() {
		await this.pause(0);
		for (const phone of this.phones) phone.goOnline();
		// A long queue may take any time on a slow machine, but it must keep getting shorter.
		for (let left = this.retryAndCountUnsettled(); left > 0; left = this.retryAndCountUnsettled()) {
			await expect.poll(() => this.retryAndCountUnsettled(), { timeout: 90_000 }).toBeLessThan(left);
		}

		for (const conversationId of this.conversationIds) {
			const stored = await storedMessages(this.org, conversationId);
			this.checkServer(conversationId, stored);
			await Promise.all(this.phones.map((phone) => this.checkPhone(phone, conversationId, stored)));
		}
		this.totals.checks += 1;
	}

	checkServer(conversationId, stored) {
		const liveIds = stored.filter(({ deletedAt }) => !deletedAt).map(({ id }) => id);
		const meant = this.written.filter((message) => message.conversationId === conversationId && !message.isCancelled);
		expect([...liveIds].sort()).toEqual(meant.map(({ id }) => id).sort());

		for (const phone of this.phones) {
			const inOrder = meant.filter((message) => message.phone === phone && message.keepsItsPlace).map(({ id }) => id);
			expect(liveIds.filter((id) => inOrder.includes(id))).toEqual(inOrder);
		}
	}

	async checkPhone(phone, conversationId, stored) {
		const { memberId } = phone;
		const lastReadAt = (await this.org.participants.doc(participantId(conversationId, memberId)).get()).data().lastReadAt.toMillis();
		const readings = this.readings.filter((reading) => reading.conversationId === conversationId && reading.phone.memberId === memberId);
		expect([0, ...readings.map(({ upTo }) => upTo)]).toContain(lastReadAt);
		expect(readings.filter(({ upTo, mayBeLost }) => upTo > lastReadAt && !mayBeLost)).toHaveLength(0);

		const unread = stored
			.slice(-LIMITS.cachedMessages)
			.filter(({ createdAt, senderId }) => createdAt.toMillis() > lastReadAt && senderId !== memberId);
		await phone.sees(selectUnreadCount, conversationId).toBe(Math.min(unread.length, 100));

		const rows = stored.map(({ id, deletedAt }) => ({
			id,
			status: 'sent',
			body: deletedAt ? null : { text: this.written.find((message) => message.id === id).text }
		}));
		await phone.sees((state) => selectChatPreview(state, conversationId)?.text).toBe(rows.at(-1)?.body?.text);
		await phone.open(conversationId);
		await phone.persistently(() => phone.scrollToStart(conversationId));
		await phone.sees(selectRows, conversationId).toMatchObject(rows);
		phone.dispatch(conversationClosed(conversationId));
	}

	async close() {
		for (const { line } of this.phones) this.totals.faults -= line.faults.length;
		await Promise.all(this.phones.map((phone) => phone.close()));
	}
}
