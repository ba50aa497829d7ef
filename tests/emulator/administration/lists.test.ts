import { firestore } from '@bim/server';
import { orderBy, range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeAll, expect, test } from 'vitest';
import { billFor } from '../../support/billing';
import { newEmail, newOrganisation } from '../../support/people';
import { callHere, everyPage, expectRefusal, seedMembers } from './scene';

/** Every choice of one value for each key. */
const combinations = (choices) =>
	Object.entries(choices).reduce((all, [key, values]) => all.flatMap((some) => values.map((value) => ({ ...some, [key]: value }))), [{}]);
const idsOf = (items) => items.map(({ id }) => id);

async function seedAudit(org, entries) {
	const batch = firestore().batch();
	for (const { at, ...entry } of entries)
		batch.create(org.collection('audit').doc(), { ...entry, at: Timestamp.fromDate(new Date(at)), detail: {} });
	await batch.commit();
}

let org, admin, departmentId;
beforeAll(async () => {
	({ org, admin } = await newOrganisation());
	({ id: departmentId } = await admin.call('department.create', { name: 'Sales' }));
	await admin.call('org.update', { timeZone: 'Asia/Tokyo' });

	const people = combinations({
		name: ['Zoë', 'Bo'],
		role: ['member', 'admin'],
		status: ['invited', 'suspended', 'removed'],
		departmentId: [departmentId, null]
	});
	await seedMembers(
		org,
		people.map(({ name, ...member }, index) => ({ ...member, displayName: `${name} ${10 + index}`, email: newEmail() }))
	);

	// The last instant of 1 March in Tokyo, the first and last of 2 March, and the first of 3 March.
	const at = ['2026-03-01T14:59:59.999Z', '2026-03-01T15:00:00Z', '2026-03-02T14:59:59.999Z', '2026-03-02T15:00:00Z'];
	await seedAudit(org, combinations({ at, actorId: [admin.memberId, 'operator'], action: ['hold.place', 'signin'], targetId: ['a', 'b'] }));
});

test('members can be filtered and sorted in any combination', async () => {
	const everyone = [...(await everyPage(admin, 'member.list', {})), ...(await everyPage(admin, 'member.list', { status: 'removed' }))];
	expect(everyone).toHaveLength(25);

	for (const input of combinations({
		search: [undefined, 'zoe'],
		status: [undefined, 'removed'],
		role: [undefined, 'admin'],
		departmentId: [undefined, departmentId],
		sort: ['name', 'email', 'createdAt'],
		direction: ['asc', 'desc']
	})) {
		const wanted = everyone
			.filter(({ status }) => (status === 'removed') === (input.status === 'removed'))
			.filter(({ displayName }) => !input.search || displayName.startsWith('Zoë'))
			.filter((member) => ['role', 'departmentId'].every((field) => !input[field] || input[field] === member[field]));
		const sorted = orderBy(wanted, [input.sort === 'name' ? 'displayName' : input.sort, 'id'], [input.direction]);
		expect(idsOf((await callHere(admin, 'member.list', input)).items), JSON.stringify(input)).toEqual(idsOf(sorted));
	}
});

test("the audit log can be filtered in any combination, by the organisation's days", async () => {
	const all = await everyPage(admin, 'audit.list', {});
	expect(all).toEqual(orderBy(all, ['at', 'id'], ['desc']));

	for (const input of combinations({
		actorId: [undefined, 'operator'],
		action: [undefined, 'hold.place'],
		targetId: [undefined, 'a'],
		from: [undefined, '2026-03-02'],
		to: [undefined, '2026-03-02']
	})) {
		const wanted = all
			.filter((entry) => ['actorId', 'action', 'targetId'].every((field) => !input[field] || input[field] === entry[field]))
			.filter(({ at }) => (!input.from || at >= Date.parse('2026-03-01T15:00Z')) && (!input.to || at < Date.parse('2026-03-02T15:00Z')));
		expect(idsOf((await callHere(admin, 'audit.list', input)).items), JSON.stringify(input)).toEqual(idsOf(wanted));
	}
	expect(await everyPage(admin, 'audit.list', { from: '0001-01-01', to: '9999-12-31' })).toEqual(all);
	await expectRefusal(admin.call('audit.list', { from: '2026-03-02', to: '2026-03-01' }), 'invalid', { field: 'to' });
});

test.each([
	['member.list', { sort: 'name' }],
	['member.list', { sort: 'createdAt', direction: 'desc' }],
	['audit.list', {}]
])('%s %o pages through ties without a gap or a repeat', async (action, input) => {
	expect(await everyPage(admin, action, { ...input, size: 7 })).toEqual((await admin.call(action, input)).items);
	await expectRefusal(admin.call(action, { ...input, cursor: 'nonsense' }), 'invalid', { field: 'cursor' });
});

test('a page costs the same reads however long the list is', async () => {
	async function readsOf(action) {
		const { next: cursor } = await callHere(admin, action, { size: 5, actorId: 'operator' });
		return (await billFor(() => callHere(admin, action, { size: 5, actorId: 'operator', cursor }))).reads;
	}
	// The caller's two documents and six rows, then five member records, or the organisation and one actor.
	const expectUsualReads = async () => expect([await readsOf('member.list'), await readsOf('audit.list')]).toEqual([13, 10]);

	await expectUsualReads();
	await seedMembers(
		org,
		range(500).map((index) => ({ email: newEmail(), displayName: `Extra ${index}` }))
	);
	await seedAudit(
		org,
		range(100).map((at) => ({ at, actorId: 'operator', action: 'signin', targetId: null }))
	);
	await expectUsualReads();
});
