import { MINUTE_MS } from '@bim/domain';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { hasCode } from '../core/error-codes';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';
import { readAll } from '../core/read';
import { keyringOf } from '../keys/keyring';
import { digestOf, EMPTY_CHAIN, headRef, linksOf, signatureOf } from './links';
import { auditOf, auditQueueOf } from './stage-audit';

const ENTRIES_PER_WRITE = 250;
const MOST_WRITES = 100;
const OVERTAKEN = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED];

/** No write takes this long to commit, so an entry this much older than one already chained was dated back. */
const LONGEST_COMMIT_MS = 10 * MINUTE_MS;

async function chainSome(org: Org): Promise<number> {
	// The head first: an entry that is still queued after that read cannot be behind that head.
	const stored = await headRef(org).get();
	const { docs: queued } = await auditQueueOf(org).orderBy('at').limit(ENTRIES_PER_WRITE).get();
	if (queued.length === 0) return 0;
	const [{ auditKey }, entries] = await Promise.all([keyringOf(org), readAll(queued.map(({ id }) => auditOf(org).doc(id)))]);

	const batch = firestore().batch();
	let head = stored.data() ?? { ...EMPTY_CHAIN, latestAt: 0 };
	queued.forEach(({ id: entryId, ref }, index) => {
		batch.delete(ref);
		// An entry that has gone already still gets its link, and one that was dated back gets none: a check then names either.
		const entry = entries[index];
		const at = entry?.at instanceof Timestamp ? Math.min(entry.at.toMillis(), Date.now()) : 0;
		if (entry && at < head.latestAt - LONGEST_COMMIT_MS) return;

		const link = { position: head.length + 1, digest: digestOf(entry), previousId: head.entryId, previousSignature: head.signature };
		const signature = signatureOf(auditKey, org, entryId, link);
		batch.set(linksOf(org).doc(entryId), { ...link, signature });
		head = { length: link.position, entryId, signature, latestAt: Math.max(head.latestAt, at) };
	});

	if (stored.exists) batch.update(stored.ref, head, { lastUpdateTime: stored.updateTime });
	else batch.create(stored.ref, head);
	await batch.commit();
	return queued.length;
}

/** Chains the queued entries. Each write is conditional on the head, so of several runners one goes on and the others stop. */
export async function chainAudit(org: Org): Promise<void> {
	try {
		for (let writes = 0; writes < MOST_WRITES; writes++) {
			if ((await chainSome(org)) === 0) return;
		}
	} catch (error) {
		if (!hasCode(error, ...OVERTAKEN)) throw error;
	}
}
