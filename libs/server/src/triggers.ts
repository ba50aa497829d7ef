import type { AuditEntryDoc, ConversationDoc, Loaded, MessageDoc, OrganisationDoc } from '@bim/domain';
import { toLoaded } from '@bim/domain';
import { firestore } from './core/firebase';
import { logFailure } from './core/log';
import type { Org } from './core/org';
import { allOrgs } from './core/org';
import { advanceDueJobs, advanceJob } from './jobs/runner';
import { SUBJECTS } from './subjects';

const JOB_KINDS = SUBJECTS.flatMap((subject) => subject.jobs ?? []);

/** Lets every subject finish its part before one's failure has the event delivered again. */
async function finishAll(what: string, parts: (Promise<void> | undefined)[]): Promise<void> {
	const outcomes = await Promise.allSettled(parts.filter((part) => part !== undefined));
	const failures = outcomes.filter((outcome) => outcome.status === 'rejected');
	for (const { reason } of failures) logFailure(what, reason);
	if (failures.length > 0) throw new Error(`${what} failed.`);
}

export async function messageCreated(org: Org, message: Loaded<MessageDoc>): Promise<void> {
	const snapshots = await firestore().getAll(org.ref, org.conversations.doc(message.conversationId));
	const [organisation, conversation] = snapshots.map((snapshot) => snapshot.data()) as [OrganisationDoc?, ConversationDoc?];
	if (!organisation || !conversation) return;

	const event = { org, organisation, conversation: toLoaded(message.conversationId, conversation), message };
	const parts = SUBJECTS.map((subject) => subject.onMessageCreated?.(event));
	await finishAll('The work after a message', parts);
}

export async function auditEntryCreated(org: Org, entry: Loaded<AuditEntryDoc>): Promise<void> {
	const parts = SUBJECTS.map((subject) => subject.onAudited?.(org, entry));
	await finishAll('The work after an audit entry', parts);
}

export const jobCreated = (org: Org, jobId: string) => advanceJob(JOB_KINDS, org, jobId);

export async function sweepOrg(org: Org): Promise<void> {
	await finishAll('The sweep', [advanceDueJobs(JOB_KINDS, org), ...SUBJECTS.map((subject) => subject.sweep?.(org))]);
}

export async function sweep(): Promise<void> {
	await finishAll('The sweep of an organisation', (await allOrgs()).map(sweepOrg));
}
