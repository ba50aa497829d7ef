import type { AuditEntryDoc } from '@bim/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Writer } from '../core/org';
import type { Actor } from '../core/subject';

/** Adds the audit entry to the write that makes the change, so that neither exists without the other. */
export function stageAudit(writer: Writer, { org, actorId }: Actor, action: string, targetId: string | null, detail: AuditEntryDoc['detail'] = {}) {
	writer.create(org.collection<AuditEntryDoc>('audit').doc(), {
		orgId: org.id,
		actorId,
		action,
		targetId,
		at: FieldValue.serverTimestamp(),
		detail
	});
}
