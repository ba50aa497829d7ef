import { isPlainObject, sortBy } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { createHash, createHmac } from 'node:crypto';
import type { Org } from '../core/org';

/** The end of the chain as it stood after some link. `auditChain/head` holds the current one. */
export interface ChainEnd {
	length: number;
	entryId: string | null;
	signature: string;
}

/** `auditChain/{entryId}`: fixes an entry's content and its place, since entries themselves are never updated. */
export interface LinkDoc {
	position: number;
	digest: string;
	/** Names the entry before, so that it can be named even when it goes together with its link. */
	previousId: string | null;
	previousSignature: string;
	signature: string;
}

export const EMPTY_CHAIN: ChainEnd = { length: 0, entryId: null, signature: '' };

export const linksOf = (org: Org) => org.collection<LinkDoc>('auditChain');
export const headRef = (org: Org) => org.collection<ChainEnd & { latestAt: number }>('auditChain').doc('head');

/** Firestore keeps no order among a map's keys. The tags keep a map, a list and a time from ever reading alike. */
function canonical(value: unknown): unknown {
	if (value instanceof Timestamp) return { time: [value.seconds, value.nanoseconds] };
	if (Array.isArray(value)) return value.map(canonical);
	return isPlainObject(value) ? { map: sortBy(Object.entries(value), [([key]) => key]).map(canonical) } : value;
}

export const digestOf = (entry: object | undefined) =>
	createHash('sha256')
		.update(JSON.stringify(canonical(entry ?? null)))
		.digest('hex');

export function signatureOf(auditKey: Buffer, org: Org, entryId: string, link: Omit<LinkDoc, 'signature'>): string {
	const signed = [org.id, entryId, link.position, link.digest, link.previousId, link.previousSignature];
	return createHmac('sha256', auditKey).update(JSON.stringify(signed)).digest('hex');
}
