import { chunk, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { cachedPartOf, historyFromNewestPage, messageIn, withChanges, withMessages, withOlderPage, withoutMessagesBefore } from './history';

const messageAt = (createdAt, changes = {}) => ({ id: `${(createdAt % 16).toString(16)}-${createdAt}`, createdAt, updatedAt: createdAt, ...changes });

/** Holds the messages of the times from `from` up to `to`, which must fill whole pages. */
function historyOf(from, to) {
	const [newest, ...older] = chunk(
		range(from, to)
			.reverse()
			.map((time) => messageAt(time)),
		50
	);
	return older.reduce(withOlderPage, historyFromNewestPage(newest));
}

it('lists each message once, by time and then id, however they arrive', () => {
	const arrivals = fc.array(
		fc.array(fc.nat(40).map((number) => ({ id: `${(number * 7) % 41}`, createdAt: Math.floor(number / 4), updatedAt: 0 })))
	);
	const isInOrder = (batches) => {
		const expected = batches.flat().sort((one, other) => other.createdAt - one.createdAt || (one.id < other.id ? 1 : -1));
		expect(batches.reduce(withChanges, historyFromNewestPage([])).latest.ids).toEqual([...new Set(expected.map(({ id }) => id))]);
	};
	fc.assert(fc.property(arrivals, isInOrder), { seed: 1 });
});

it('never lets an older copy undo an edit, and ignores a repeat', () => {
	const edit = messageAt(120, { updatedAt: 500, text: 'edited' });
	const edited = withChanges(historyOf(100, 150), [edit]);
	expect(edited.syncedAt).toBe(500);
	expect(withChanges(edited, [messageAt(120), { ...edit }])).toBe(edited);
});

it('opens no gap for a change from before its oldest message, yet updates a quote of one', () => {
	const history = withMessages(historyOf(100, 150), [messageAt(7)]);
	const changed = withChanges(history, [messageAt(7, { updatedAt: 500 }), messageAt(8, { updatedAt: 500 })]);
	expect(changed.latest.ids).toBe(history.latest.ids);
	expect([7, 8].map((time) => messageIn(changed, messageAt(time).id)?.updatedAt)).toEqual([500, undefined]);
});

it('copies one shelf, and no other message, for an arrival among 5,000', () => {
	const history = historyOf(0, 5000);
	const { shelves } = withChanges(history, [messageAt(5000)]);
	expect(Object.keys(shelves).filter((name) => shelves[name] !== history.shelves[name])).toEqual(['8']);
	expect(Object.values(shelves[8]).filter((message) => message !== messageIn(history, message.id))).toEqual([messageAt(5000)]);
});

it('caches the newest 200 and knows that there are more', () => {
	const whole = withOlderPage(historyOf(0, 250), []);
	const { latest, hiddenCount, shelves } = cachedPartOf(whole);
	expect(latest).toEqual({ ids: whole.latest.ids.slice(0, 200), reachesStart: false });
	expect(hiddenCount).toBe(150);
	expect(Object.values(shelves).flatMap(Object.keys)).toHaveLength(200);
});

it('drops quoted messages too when retention passes them', () => {
	const history = withMessages(historyOf(100, 150), [messageAt(7)]);
	expect(withoutMessagesBefore(history, 7)).toBe(history);
	expect(messageIn(withoutMessagesBefore(history, 8), messageAt(7).id)).toBeUndefined();
	expect(withoutMessagesBefore(history, 140).latest).toEqual({ ids: history.latest.ids.slice(0, 10), reachesStart: true });
});
