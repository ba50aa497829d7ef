import type { Sealed } from '@bim/domain';
import { reseal } from '@bim/sealing';
import { isPlainObject } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isOvertaken } from '../core/error-codes';
import type { Org } from '../core/org';
import type { Keyring } from '../keys/keyring';
import { isUnverified } from '../keys/unverified';
import type { SealedKind } from './sealed-kinds';

/** `overtaken`: someone else wrote the document first, so it needs another look. */
export type ResealOutcome = 'current' | 'resealed' | 'overtaken' | 'unverified';

/** Finds sealed values by their shape, so that a new field of a known kind cannot be passed over. */
function sealedBefore(version: number, value: unknown, field: string[] = []): { field: string[]; sealed: Sealed<string | Uint8Array> }[] {
	if (!isPlainObject(value)) return [];
	if (typeof value.keyVersion === 'number') return value.keyVersion < version ? [{ field, sealed: value as Sealed }] : [];
	return Object.entries(value).flatMap(([name, inner]) => sealedBefore(version, inner, [...field, name]));
}

/** Brings a document's sealed values under the current key. The write is conditional, so it never undoes an edit or a deletion. */
export async function resealDocument(org: Org, keyring: Keyring, kind: SealedKind, scanned: DocumentSnapshot): Promise<ResealOutcome> {
	if (sealedBefore(keyring.current, scanned.data()).length === 0) return 'current';
	const snapshot = kind.versionField ? await scanned.ref.get() : scanned;
	const outdated = sealedBefore(keyring.current, snapshot.data());
	if (outdated.length === 0) return 'overtaken';

	const precondition = { lastUpdateTime: snapshot.updateTime };
	try {
		const change: Record<string, Sealed<string | Uint8Array>> = {};
		for (const { field, sealed } of outdated) {
			const { scope, binding } = kind.sealOf(org, snapshot, field);
			change[field.join('.')] = await reseal(keyring.keysFor(scope), binding, sealed);
		}
		await snapshot.ref.update(change, precondition);
		return 'resealed';
	} catch (error) {
		if (isOvertaken(error)) return 'overtaken';
		if (!isUnverified(error)) throw error;
		console.warn(`A sealed value in ${snapshot.ref.path} could not be verified.`);
		return 'unverified';
	}
}
