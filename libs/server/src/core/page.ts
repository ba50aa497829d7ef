import { idField, Refusal } from '@bim/domain';
import { attempt } from 'es-toolkit';
import type { DocumentData, OrderByDirection, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod';

interface PageRequest {
	/** By id alone when left out. */
	orderBy?: string;
	direction?: OrderByDirection;
	size: number;
	cursor?: string | null;
}

const storedTime = z
	.object({ seconds: z.int().min(0).max(253_402_300_799), nanoseconds: z.int().min(0).max(999_999_999) })
	.transform(({ seconds, nanoseconds }) => new Timestamp(seconds, nanoseconds));
const afterId = z.tuple([idField]);
const afterValueAndId = z.tuple([z.union([z.string(), storedTime]), idField]);

export const wrongCursor = () => new Refusal('invalid', 'This is not a cursor of this list.', 'cursor');

export const encodeCursor = (position: unknown) => Buffer.from(JSON.stringify(position)).toString('base64url');

export function decodeCursor<Position>(schema: z.ZodType<Position>, cursor: string): Position {
	const [, position] = attempt(() => schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())));
	if (position === null) throw wrongCursor();
	return position;
}

function cursorAfter(last: QueryDocumentSnapshot, orderBy?: string): string {
	if (!orderBy) return encodeCursor([last.id]);
	const value: unknown = last.get(orderBy);
	return encodeCursor([value instanceof Timestamp ? { seconds: value.seconds, nanoseconds: value.nanoseconds } : value, last.id]);
}

/** One page of a query. The cursor holds the last row's values, so it stays right when that row changes or goes. */
export async function readPage<Doc extends DocumentData>(query: Query<Doc, Doc>, { orderBy, direction, size, cursor }: PageRequest) {
	let ordered = (orderBy ? query.orderBy(orderBy, direction) : query).orderBy(FieldPath.documentId(), direction);
	if (cursor) ordered = ordered.startAfter(...decodeCursor<unknown[]>(orderBy ? afterValueAndId : afterId, cursor));

	const { docs } = await ordered.limit(size + 1).get();
	const last = docs.length > size ? docs[size - 1] : undefined;
	return { docs: docs.slice(0, size), next: last ? cursorAfter(last, orderBy) : null };
}

const WALK_PAGE_SIZE = 500;

/** All of a query's documents, with one page in memory at a time. */
export async function* everyDoc<Doc extends DocumentData>(query: Query<Doc, Doc>, orderBy?: string): AsyncGenerator<QueryDocumentSnapshot<Doc, Doc>> {
	let page = await readPage(query, { orderBy, size: WALK_PAGE_SIZE });
	yield* page.docs;
	while (page.next) {
		page = await readPage(query, { orderBy, size: WALK_PAGE_SIZE, cursor: page.next });
		yield* page.docs;
	}
}

/** Narrows a query by each filter that is given. */
export function whereGiven<Doc extends DocumentData>(query: Query<Doc, Doc>, filters: Partial<NoInfer<Doc>>): Query<Doc, Doc> {
	return Object.entries(filters).reduce((narrowed, [field, value]) => (value ? narrowed.where(field, '==', value) : narrowed), query);
}
