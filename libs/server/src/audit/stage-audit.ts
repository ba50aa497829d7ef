import type { AuditAction, AuditEntryDoc, StoredTime } from '@bim/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { firestore } from '../core/firebase';
import type { Org, Writer } from '../core/org';
import type { Actor } from '../core/subject';

export const auditOf = (org: Org) => org.collection<AuditEntryDoc>('audit');

/** `auditQueue/{entryId}`: the entries that wait to be chained. Their times are not in commit order, so no cursor could find them all. */
export const auditQueueOf = (org: Org) => org.collection<{ at: StoredTime }>('auditQueue');

/** Adds the audit entry to the write that makes the change, so that neither exists without the other. */
export function stageAudit(writer: Writer, actor: Actor, action: AuditAction, targetId: string | null, detail: AuditEntryDoc['detail'] = {}) {
	const { org, actorId } = actor;
	const entry = auditOf(org).doc();
	const at = FieldValue.serverTimestamp();
	writer.create(entry, { orgId: org.id, actorId, action, targetId, at, detail });
	writer.create(auditQueueOf(org).doc(entry.id), { at });
}

/** For an event that changes nothing else, such as an export. */
export async function writeAudit(actor: Actor, action: AuditAction, targetId: string | null, detail: AuditEntryDoc['detail']): Promise<void> {
	const batch = firestore().batch();
	stageAudit(batch, actor, action, targetId, detail);
	await batch.commit();
}
