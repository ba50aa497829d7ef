import { firestore, runAction } from '@bim/server';
import { chunk } from 'es-toolkit';
import { expect } from 'vitest';
import { stageAddressClaim } from '../../../libs/server/src/members/accounts';
import { stageNewMember } from '../../../libs/server/src/members/member-documents';
import { newEmail } from '../../support/people';

export const expectRefusal = (call, reason, more = {}) => expect(call).rejects.toMatchObject({ reason, ...more });

/** Newest first. */
export const auditTrail = async (admin, filters = {}) => (await admin.call('audit.list', { size: 1000, ...filters })).items;

export async function invite(admin, details = {}) {
	const member = { email: newEmail(), displayName: 'Ivy Novak', role: 'member', ...details };
	return { memberId: (await admin.call('member.add', member)).id, email: member.email };
}

/** Runs an action in the test's own process, where its calls to Firebase can be watched or made to fail. */
export const callHere = ({ identity, connection }, action, input) =>
	runAction({ ...identity, uid: connection.auth.currentUser.uid }, { action, input });

export async function endedJob(admin, jobId) {
	await expect.poll(async () => (await admin.call('job.get', { jobId })).state, { timeout: 80_000, interval: 250 }).not.toBe('running');
	return admin.call('job.get', { jobId });
}

/** Writes many members at once, without the accounts and audit entries that make real ones slow. */
export async function seedMembers(org, members) {
	for (const some of chunk(members, 300)) {
		const batch = firestore().batch();
		for (const member of some) {
			const { id } = org.members.doc();
			stageNewMember(batch, org, id, { role: 'member', status: 'invited', departmentId: null, ...member });
			stageAddressClaim(batch, org, id, member.email, undefined);
		}
		await batch.commit();
	}
}

export async function everyPage(admin, action, input) {
	const items = [];
	for (let page = { next: undefined }; page.next !== null; items.push(...page.items)) {
		page = await admin.call(action, { ...input, cursor: page.next });
	}
	return items;
}
