import type { Subject } from '../core/subject';
import { chainAudit } from './chain';
import { listAudit, recordExport } from './list';
import { auditQueueOf } from './stage-audit';
import { verifyAudit } from './verify';

export const audit: Subject = {
	handlers: { 'audit.list': listAudit, 'audit.verify': ({ org }, input) => verifyAudit(org, input), 'export.record': recordExport },
	async onAudited(org, entry) {
		// An import chains its own entries, a step's worth at a time.
		if (!entry.detail.importId && (await auditQueueOf(org).doc(entry.id).get()).exists) await chainAudit(org);
	},
	sweep: chainAudit
};
