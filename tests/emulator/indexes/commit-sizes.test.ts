import { groupBy, range, sum, sumBy, xor } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { newEmail, newOrganisation } from '../../support/people';
import { endedJob, invite } from '../administration/scene';

// Production counts index entries towards these limits, and the emulator does not. Sizes follow Firestore's "Storage size calculations".
const COMMIT_BYTES = 10 * 1024 * 1024;
const ENTRIES_PER_DOCUMENT = 40_000;

const memberIndexes = JSON.parse(readFileSync('firestore.indexes.json', 'utf8')).indexes.filter((index) => index.collectionGroup === 'members');

const bytesOfValue = (value) => (typeof value === 'string' ? Buffer.byteLength(value) + 1 : 8);
const bytesOfName = ({ path }) => sumBy(path.split('/'), bytesOfValue) + 16;
const bytesOfEntry = (ref, entry) => bytesOfName(ref) + bytesOfName(ref.parent.parent) + sumBy(JSON.parse(entry).values, bytesOfValue) + 32;

function entriesOf(member) {
	return memberIndexes.flatMap(({ fields }, index) => {
		const [first, ...rest] = fields.map(({ fieldPath }) => member.get(fieldPath));
		return [first].flat().map((value) => JSON.stringify({ index, values: [value, ...rest] }));
	});
}

/** The bytes of index entries that each commit of `work` added and removed. Members of one commit share its `timeField`. */
async function commitSizes(org, timeField, work) {
	const before = new Map((await org.members.get()).docs.map((member) => [member.id, entriesOf(member)]));
	await work();
	const changedBytes = (member) => sumBy(xor(before.get(member.id) ?? [], entriesOf(member)), (entry) => bytesOfEntry(member.ref, entry));
	const commits = groupBy((await org.members.get()).docs, (member) => member.get(timeField).valueOf());
	return Object.values(commits).map((members) => sumBy(members, changedBytes));
}

test('an import and a merge too large for one commit are split into commits that production takes', async () => {
	const { org, admin } = await newOrganisation();
	const people = range(70).map((line) => ({ line: line + 2, email: newEmail('margaret.thornton'), displayName: 'Margaret Thornton' }));
	async function importAs(role) {
		const rows = people.map((person) => ({ ...person, department: 'Sales', role }));
		return (await endedJob(admin, (await admin.call('import.start', { rows, invite: false })).id)).counts;
	}
	async function merge() {
		const [sales] = (await admin.call('department.list', {})).items;
		const legal = await admin.call('department.create', { name: 'Legal' });
		expect(await admin.call('department.merge', { departmentId: sales.id, intoId: legal.id })).toEqual({ moved: 70 });
	}

	for (const sizes of [
		await commitSizes(org, 'createdAt', async () => expect(await importAs('member')).toMatchObject({ add: 70 })),
		await commitSizes(org, 'updatedAt', async () => expect(await importAs('admin')).toMatchObject({ update: 70 })),
		await commitSizes(org, 'updatedAt', merge)
	]) {
		expect(sum(sizes)).toBeGreaterThan(COMMIT_BYTES);
		expect(Math.max(...sizes)).toBeLessThan(0.8 * COMMIT_BYTES);
	}
});

test('the longest name in a script without spaces stays within the index entries of one document', async () => {
	const { org, admin } = await newOrganisation();
	const displayName = String.fromCodePoint(...range(60).map((place) => 0xac01 + 173 * place));
	const { memberId } = await invite(admin, { displayName });

	expect(entriesOf(await org.members.doc(memberId).get()).length).toBeLessThan(ENTRIES_PER_DOCUMENT);
});
