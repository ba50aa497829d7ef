import type { AuditEntryDoc, ConversationDoc, Loaded, MessageDoc, MoodEntryDoc, OrganisationDoc } from '@bim/domain';
import { toLoaded } from '@bim/domain';
import { firestore } from './core/firebase';
import { logFailure } from './core/log';
import type { Org } from './core/org';
import { allOrgs } from './core/org';
import { countMood } from './dashboard/count';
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

/** A restore creates every document again, and the organisation's own last. What those documents once caused must not repeat. */
const isNews = (organisation: OrganisationDoc | undefined, at: number): organisation is OrganisationDoc =>
	organisation !== undefined && at >= (organisation.restoredAt?.toMillis() ?? 0);

export async function messageCreated(org: Org, message: Loaded<MessageDoc>): Promise<void> {
	// Only a restore creates a message that is deleted already.
	if (message.deletedAt) return;
	const snapshots = await firestore().getAll(org.ref, org.conversations.doc(message.conversationId));
	const [organisation, conversation] = snapshots.map((snapshot) => snapshot.data()) as [OrganisationDoc?, ConversationDoc?];
	if (!isNews(organisation, message.createdAt) || !conversation) return;

	const event = { org, organisation, conversation: toLoaded(message.conversationId, conversation), message };
	const parts = SUBJECTS.map((subject) => subject.onMessageCreated?.(event));
	await finishAll('The work after a message', parts);
}

export async function auditEntryCreated(org: Org, entry: Loaded<AuditEntryDoc>): Promise<void> {
	const organisation = (await org.ref.get()).data();
	if (!isNews(organisation, entry.at)) return;

	const parts = SUBJECTS.map((subject) => subject.onAudited?.(org, entry, organisation));
	await finishAll('The work after an audit entry', parts);
}

export async function moodEntryCreated(org: Org, entry: Loaded<MoodEntryDoc>, createdAt: number): Promise<void> {
	if (isNews((await org.ref.get()).data(), createdAt)) await countMood(org, entry);
}

export const jobCreated = (org: Org, jobId: string) => advanceJob(JOB_KINDS, org, jobId);

export async function sweepOrg(org: Org): Promise<void> {
	await finishAll('The sweep', [advanceDueJobs(JOB_KINDS, org), ...SUBJECTS.map((subject) => subject.sweep?.(org))]);
}

export async function sweep(): Promise<void> {
	await finishAll('The sweep of an organisation', (await allOrgs()).map(sweepOrg));
}
