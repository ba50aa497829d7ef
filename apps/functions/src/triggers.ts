import type { AuditEntryDoc, MessageDoc, MoodEntryDoc } from '@bim/domain';
import { toLoaded } from '@bim/domain';
import * as server from '@bim/server';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { COMMON_OPTIONS } from './options';

const RETRIED = { ...COMMON_OPTIONS, retry: true };

export const messageCreated = onDocumentCreated(
	{ ...RETRIED, document: 'orgs/{orgId}/conversations/{conversationId}/messages/{id}' },
	({ params, data }) => data && server.messageCreated(new server.Org(params.orgId), toLoaded(params.id, data.data() as MessageDoc))
);

export const auditEntryCreated = onDocumentCreated(
	{ ...RETRIED, document: 'orgs/{orgId}/audit/{id}' },
	({ params, data }) => data && server.auditEntryCreated(new server.Org(params.orgId), toLoaded(params.id, data.data() as AuditEntryDoc))
);

export const moodEntryCreated = onDocumentCreated(
	{ ...RETRIED, document: 'orgs/{orgId}/moods/{id}' },
	({ params, data }) =>
		data && server.moodEntryCreated(new server.Org(params.orgId), toLoaded(params.id, data.data() as MoodEntryDoc), data.createTime.toMillis())
);

export const jobCreated = onDocumentCreated({ ...COMMON_OPTIONS, document: 'orgs/{orgId}/jobs/{id}' }, ({ params }) => {
	const turn = server.jobCreated(new server.Org(params.orgId), params.id);
	// The emulator delivers one event at a time, so a job would hold up every push. Unlike production, it lets work outlast the answer.
	return server.isEmulated() ? void turn.catch((error: unknown) => server.logFailure('A job', error)) : turn;
});

export const sweep = onSchedule({ ...COMMON_OPTIONS, schedule: 'every 1 minutes', timeZone: 'UTC' }, server.sweep);
