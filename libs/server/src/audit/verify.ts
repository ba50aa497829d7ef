import type { ActionOutput, AuditEntryDoc, CheckedInput } from '@bim/domain';
import { checkpointField } from '@bim/domain';
import * as z from 'zod';
import type { Org } from '../core/org';
import { decodeCursor, encodeCursor, readPage } from '../core/page';
import { readAll } from '../core/read';
import { keyringOf } from '../keys/keyring';
import { chainAudit } from './chain';
import type { ChainEnd, LinkDoc } from './links';
import { digestOf, EMPTY_CHAIN, headRef, linksOf, signatureOf } from './links';
import { auditOf, auditQueueOf } from './stage-audit';

type Verdict = ActionOutput<'audit.verify'>;
type Fault = Verdict['fault'];

interface Check {
	org: Org;
	/** How many entries one call looks at. */
	size: number;
	isSigned: (entryId: string, link: LinkDoc | undefined) => boolean;
}

const ENTRIES_PER_CALL = 1000;
const CUT_OFF: Fault = { kind: 'cutOff', entryId: null };

/** A check walks the links, for entries edited or removed, and then the entries, for any that has no link. */
const progressSchema = z.object({
	end: z.object({ length: z.int().nonnegative(), entryId: z.string().nullable(), signature: z.string() }),
	entriesCursor: z.string().optional(),
	checkpoint: checkpointField.optional()
});

const linksAt = async (org: Org, position: number) => (await linksOf(org).where('position', '==', position).limit(2).get()).docs;

async function faultAt({ org, isSigned }: Check, entryId: string, link: LinkDoc, entry: AuditEntryDoc | undefined, before: ChainEnd): Promise<Fault> {
	if (link.position <= before.length) return { kind: 'inserted', entryId };
	if (!isSigned(entryId, link)) {
		const fillsItsPlace = link.position === before.length + 1 && (await linksAt(org, link.position)).length === 1;
		return { kind: fillsItsPlace ? 'edited' : 'inserted', entryId };
	}
	if (link.previousSignature !== before.signature) return { kind: 'removed', entryId: link.previousId };
	if (!entry) return { kind: 'removed', entryId };
	return digestOf(entry) === link.digest ? null : { kind: 'edited', entryId };
}

async function walkLinks(check: Check, start: ChainEnd): Promise<{ end: ChainEnd; fault: Fault; hasMore: boolean }> {
	const { org, size } = check;
	const head = (await headRef(org).get()).data() ?? EMPTY_CHAIN;
	const { docs } = await linksOf(org).where('position', '>', start.length).orderBy('position').limit(size).get();
	const entries = await readAll(docs.map(({ id }) => auditOf(org).doc(id)));

	let end = start;
	for (const [index, doc] of docs.entries()) {
		const link = doc.data();
		const fault = await faultAt(check, doc.id, link, entries[index], end);
		if (fault) return { end, fault, hasMore: false };
		end = { length: link.position, entryId: doc.id, signature: link.signature };
	}
	const hasMore = docs.length === size;
	return { end, hasMore, fault: !hasMore && end.length < head.length ? { kind: 'cutOff', entryId: head.entryId } : null };
}

async function findUnlinked({ org, size, isSigned }: Check, cursor?: string): Promise<{ fault: Fault; next: string | null }> {
	const { docs, next } = await readPage(auditOf(org), { orderBy: 'at', size, cursor });
	const links = await readAll(docs.map(({ id }) => linksOf(org).doc(id)));

	for (const { id: entryId } of docs.filter(({ id }, index) => !isSigned(id, links[index]))) {
		// A new entry is in the queue until the write that links it, so the queue is looked at first.
		if ((await auditQueueOf(org).doc(entryId).get()).data()?.at) continue;
		if (!isSigned(entryId, (await linksOf(org).doc(entryId).get()).data())) return { fault: { kind: 'inserted', entryId }, next: null };
	}
	return { fault: null, next };
}

/** Whoever cuts off the tail can move the head back too, but cannot bring back the link that a checkpoint names. */
async function reachesCheckpoint(org: Org, checkpoint: string, end: ChainEnd): Promise<boolean> {
	const [position, signature] = checkpoint.split(':');
	const [link] = await linksAt(org, Number(position));
	return Number(position) <= end.length && link?.data().signature === signature;
}

export async function verifyAudit(org: Org, { cursor, ...given }: CheckedInput<'audit.verify'>, size = ENTRIES_PER_CALL): Promise<Verdict> {
	const progress = cursor ? decodeCursor(progressSchema, cursor) : { end: EMPTY_CHAIN };
	const checkpoint = given.checkpoint ?? progress.checkpoint;
	const { auditKey } = await keyringOf(org);
	const check: Check = {
		org,
		size,
		isSigned: (entryId, link) => link !== undefined && link.signature === signatureOf(auditKey, org, entryId, link)
	};
	if (!cursor) await chainAudit(org);

	const { end, fault, hasMore } = progress.entriesCursor ? { ...progress, fault: null, hasMore: false } : await walkLinks(check, progress.end);
	const verdict: Verdict = { checked: end.length - progress.end.length, fault, checkpoint: null, next: null };
	if (fault) return verdict;
	if (hasMore) return { ...verdict, next: encodeCursor({ checkpoint, end }) };
	if (checkpoint && !(await reachesCheckpoint(org, checkpoint, end))) return { ...verdict, fault: CUT_OFF };

	const unlinked = await findUnlinked(check, progress.entriesCursor);
	if (unlinked.fault) return { ...verdict, fault: unlinked.fault };
	if (unlinked.next) return { ...verdict, next: encodeCursor({ checkpoint, end, entriesCursor: unlinked.next }) };
	// Every log begins with its organisation's creation.
	if (end.length === 0) return { ...verdict, fault: CUT_OFF };
	return { ...verdict, checkpoint: `${end.length}:${end.signature}` };
}
