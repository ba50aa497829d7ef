import { OPERATOR_ACTOR_ID } from '@bim/domain';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { writeAudit } from '../../audit/stage-audit';
import { firestore } from '../../core/firebase';
import type { Org } from '../../core/org';
import { freshKeyring } from '../../keys/keyring';
import type { StoredCollection } from '../walk';
import { documentsAfter, STORED_COLLECTIONS } from '../walk';
import { sealArchive } from './archive';
import { encodeFrame } from './frames';

/** Restoring devices would let in a phone that was signed out after the backup. The rest is stale within minutes. */
const LEFT_OUT: StoredCollection[] = ['devices', 'deviceActivity', 'presence', 'inbox', 'rates'];

const pageSizeOf = (collection: StoredCollection) => (collection === 'chunks' ? 8 : 300);

/** Everything as it stood at one instant, so that no value is sealed under a key that the backup lacks. */
async function* framesAt(org: Org, readTime: Timestamp): AsyncGenerator<string> {
	const read = <Result>(get: (transaction: Transaction) => Promise<Result>) => firestore().runTransaction(get, { readOnly: true, readTime });

	const organisation = await read((transaction) => transaction.get(org.ref));
	yield encodeFrame([{ path: org.ref.path, data: { ...organisation.data() } }]);

	for (const collection of STORED_COLLECTIONS.filter((name) => !LEFT_OUT.includes(name))) {
		let afterPath: string | undefined;
		do {
			const page = documentsAfter(org, collection, afterPath).limit(pageSizeOf(collection));
			const { docs } = await read((transaction) => transaction.get(page));
			if (docs.length > 0) yield encodeFrame(docs.map((snapshot) => ({ path: snapshot.ref.path, data: snapshot.data() })));
			afterPath = docs[pageSizeOf(collection) - 1]?.ref.path;
		} while (afterPath);
	}
}

/** Gives the lines of a sealed backup of an organisation. */
export async function* backUp(org: Org): AsyncGenerator<string> {
	await freshKeyring(org);

	await writeAudit({ org, actorId: OPERATOR_ACTOR_ID }, 'backup.create', null, {});

	const { readTime } = await org.ref.get();
	yield* sealArchive({ orgId: org.id, createdAt: readTime.toMillis() }, framesAt(org, readTime));
}
