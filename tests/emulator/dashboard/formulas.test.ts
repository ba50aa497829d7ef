import { DAY_MS, moodEntryId } from '@bim/domain';
import { countMessage, countMood, dashboardFigures, Org } from '@bim/server';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

// Two days after Europe's clocks change.
const NOW = Date.parse('2026-03-31T09:20:00Z');
const CONVERSATIONS = ['room-a', 'room-b', 'room-c', 'direct'].map((id) => ({ id, type: id.split('-')[0] }));

const history = fc.constantFrom(7, 30, 90).chain((days) => {
	const ago = (from, to) => fc.noBias(fc.integer({ min: from * DAY_MS, max: to * DAY_MS })).map((ms) => NOW - ms);
	const at = fc.oneof(ago(0, days), ago(days - 2, days + 1));
	const kind = fc.constantFrom('text', 'voice', 'image', 'video', 'location', 'system');
	return fc.record({
		days: fc.constant(days),
		timeZone: fc.constantFrom('UTC', 'Europe/Paris', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'),
		messages: fc.array(fc.record({ at, kind, conversation: fc.constantFrom(...CONVERSATIONS), repeats: fc.boolean() }), { maxLength: 12 }),
		moods: fc.array(fc.record({ at, memberId: fc.constantFrom('a', 'b', 'c', 'd'), score: fc.integer({ min: 1, max: 5 }) }), { maxLength: 10 })
	});
});

const localDate = (at, timeZone) => new Date(at).toLocaleDateString('sv', { timeZone });

function byTheFormulas({ days, timeZone, messages }, entries) {
	const dayOf = (date) => days - 1 - (Date.parse(localDate(NOW, timeZone)) - Date.parse(date)) / DAY_MS;
	const sent = messages.filter(({ at, kind }) => kind !== 'system' && dayOf(localDate(at, timeZone)) >= 0);
	const answers = entries.filter(({ date }) => dayOf(date) >= 0);
	const total = answers.reduce((sum, { score }) => sum + score, 0);
	return {
		messages: sent.length,
		media: sent.filter(({ kind }) => ['voice', 'image', 'video'].includes(kind)).length,
		activeRooms: new Set(sent.filter(({ conversation }) => conversation.type === 'room').map(({ conversation }) => conversation.id)).size,
		mood: new Set(answers.map(({ memberId }) => memberId)).size >= 3 ? Math.round((total * 10) / answers.length) / 10 : null,
		daily: Array.from({ length: days }, (_, day) => ({ messages: sent.filter(({ at }) => dayOf(localDate(at, timeZone)) === day).length }))
	};
}

it('equals the formulas worked out directly from what was sent', async () => {
	const holds = fc.asyncProperty(history, async (scene) => {
		const org = new Org(randomUUID());
		for (const { at, kind, conversation, repeats } of scene.messages) {
			const event = { org, conversation, message: { id: randomUUID(), kind, createdAt: at } };
			await countMessage(event);
			if (repeats) await countMessage(event);
		}
		const entries = new Map();
		for (const { at, memberId, score } of scene.moods) {
			const date = localDate(at, scene.timeZone);
			entries.set(moodEntryId(memberId, date), { memberId, date, score });
		}
		for (const [id, entry] of entries) {
			await Promise.all([countMood(org, { id, ...entry }), countMood(org, { id, ...entry })]);
			await org.collection('moods').doc(id).create(entry);
		}

		expect(await dashboardFigures(org, scene.timeZone, scene.days, NOW)).toMatchObject(byTheFormulas(scene, [...entries.values()]));
	});
	await fc.assert(holds, { seed: 20_260_331, numRuns: 25 });
});

it('hides the mood of two people however often they answer', async () => {
	const org = new Org(randomUUID());
	const answer = async (memberId, date) => {
		const entry = { memberId, date, score: 2 };
		await countMood(org, { id: moodEntryId(memberId, date), ...entry });
		await org.collection('moods').doc(moodEntryId(memberId, date)).create(entry);
	};
	for (let day = 25; day <= 31; day++) for (const memberId of ['a', 'b']) await answer(memberId, `2026-03-${day}`);
	expect((await dashboardFigures(org, 'UTC', 7, NOW)).mood).toBeNull();

	await answer('c', '2026-03-31');
	expect((await dashboardFigures(org, 'UTC', 7, NOW)).mood).toBe(2);
});
