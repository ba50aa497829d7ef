import { SYSTEM_ACTOR_ID } from '@bim/domain';
import { countBy, sum } from 'es-toolkit';
import pMap from 'p-map';
import { stageAudit } from '../audit/stage-audit';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';
import { countOf } from '../core/read';
import type { JobKind, StepResult } from '../jobs/job';
import { LONGEST_FUNCTION_MS } from '../jobs/runner';
import { KEY_CACHE_MS, keyringOf } from '../keys/keyring';
import { stageDestruction } from '../keys/versions';
import type { ResealOutcome } from './reseal-document';
import { resealDocument } from './reseal-document';
import type { SealedKind } from './sealed-kinds';
import { SEALED_KINDS } from './sealed-kinds';
import { documentsAfter } from './walk';

/** How long something can still be written under an old key: a function may take it from the cache, and then run to its time-out. */
export const OLD_KEY_LINGERS_MS = KEY_CACHE_MS + LONGEST_FUNCTION_MS;

const SMALL_DOCUMENTS = { page: 500, concurrency: 20 };
const LARGE_DOCUMENTS = { page: 50, concurrency: 4 };

/** One walk over every sealed value of the organisation. */
interface Pass {
	version: number;
	isFirst: boolean;
	startedAt: number;
	/** Since when nothing has been seen under an older version. */
	quietSince: number;
	collection: SealedKind['collection'] | null;
	afterPath: string | null;
	outdated: number;
	unverified: number;
}

export function newPass(version: number, { isFirst = false, quietSince = Date.now() } = {}): Pass {
	return { version, isFirst, startedAt: 0, quietSince, collection: null, afterPath: null, outdated: 0, unverified: 0 };
}

async function countDocuments(org: Org): Promise<number> {
	return sum(await pMap(SEALED_KINDS, ({ collection }) => countOf(documentsAfter(org, collection))));
}

async function resealPage(org: Org, kind: SealedKind, { version, afterPath }: Pass) {
	const { page, concurrency } = kind.versionField ? LARGE_DOCUMENTS : SMALL_DOCUMENTS;
	const query = documentsAfter(org, kind.collection, afterPath).limit(page);
	const { docs } = await (kind.versionField ? query.select(kind.versionField) : query).get();
	const keyring = await keyringOf(org, version);
	const outcomes = await pMap(docs, (snapshot) => resealDocument(org, keyring, kind, snapshot), { concurrency });
	const tally: Partial<Record<ResealOutcome, number>> = countBy(outcomes, (outcome) => outcome);
	return { ...tally, read: docs.length, afterPath: docs[page - 1]?.ref.path ?? null };
}

async function finishPass(org: Org, pass: Pass): Promise<StepResult<Pass>> {
	const { version, startedAt, quietSince, outdated, unverified } = pass;
	if (outdated > 0 || startedAt < quietSince + OLD_KEY_LINGERS_MS) {
		const next = newPass(version, outdated > 0 ? {} : { quietSince });
		return { cursor: next, phase: 'waiting', waitMs: Math.max(0, next.quietSince + OLD_KEY_LINGERS_MS - Date.now()) };
	}
	// Damage can be repaired, but only while the key exists.
	if (unverified > 0) {
		const error = `The old key is kept, because some stored items could not be verified (${unverified}). The server's log names them.`;
		return { cursor: pass, state: 'failed', phase: null, error };
	}
	await firestore().runTransaction(async (transaction) => {
		const versions = await stageDestruction(transaction, org, version);
		if (versions.length > 0) stageAudit(transaction, { org, actorId: SYSTEM_ACTOR_ID }, 'encryption.destroy', null, { versions });
	});
	return { cursor: pass, state: 'done', phase: null };
}

/** Re-seals everything, waits until no function can hold an older key, and destroys the older keys once a whole pass finds no use of them. */
export const resealJob: JobKind<Pass> = {
	name: 'reseal',
	async step({ org, cursor: pass }) {
		const position = SEALED_KINDS.findIndex(({ collection }) => collection === pass.collection);
		const kind = SEALED_KINDS[position];
		const nextCollection = SEALED_KINDS[position + 1]?.collection ?? null;
		if (!kind) {
			const cursor = { ...pass, startedAt: Date.now(), collection: nextCollection };
			return pass.isFirst ? { cursor, phase: 'resealing', total: await countDocuments(org) } : { cursor, phase: 'verifying' };
		}

		const { read, afterPath, resealed = 0, overtaken = 0, unverified = 0 } = await resealPage(org, kind, pass);
		const counted = { resealed, unchanged: pass.isFirst ? read - resealed : 0 };
		const cursor = {
			...pass,
			collection: afterPath ? pass.collection : nextCollection,
			afterPath,
			outdated: pass.outdated + resealed + overtaken,
			unverified: pass.unverified + unverified
		};
		return { counted, ...(cursor.collection ? { cursor } : await finishPass(org, cursor)) };
	}
};
