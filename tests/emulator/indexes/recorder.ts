import { Query } from 'firebase-admin/firestore';
import { readdirSync, readFileSync } from 'node:fs';
import { vi } from 'vitest';

const SOURCES = ['libs/server/src', 'libs/client/src'];
const SHAPES_A_QUERY = /\.(where|orderBy)\(|(?<!function )\b(where|whereGiven|withinDays)\(|\borderBy(: |\('|\(documentId)/;

/** The queries that were made, and the source lines that had a part in them. */
export const recorded = { queries: [], lines: new Set() };

/** Every line of the product that filters or sorts a query, as `file:line`. */
export function queryLines() {
	const files = SOURCES.flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`));
	return files
		.filter((file) => /(?<!\.test)\.ts$/.test(file))
		.flatMap((file) =>
			readFileSync(file, 'utf8')
				.split('\n')
				.flatMap((line, index) => (SHAPES_A_QUERY.test(line) ? [`${file}:${index + 1}`] : []))
		);
}

const notingCallers = (original) =>
	function (...args) {
		for (const [line] of new Error().stack.matchAll(/libs\/[\w/.-]+:\d+/g)) recorded.lines.add(line);
		return original.apply(this, args);
	};

export function recordServerQueries() {
	const { where, orderBy, toStructuredQuery } = Query.prototype;
	vi.spyOn(Query.prototype, 'where').mockImplementation(notingCallers(where));
	vi.spyOn(Query.prototype, 'orderBy').mockImplementation(notingCallers(orderBy));
	vi.spyOn(Query.prototype, 'toStructuredQuery').mockImplementation(function (...args) {
		const { collectionId, allDescendants, filters, fieldOrders } = this._queryOptions;
		recorded.queries.push({
			collection: collectionId,
			isGroup: allDescendants,
			filters: filters.map(({ field, op }) => [field.formattedName, op]),
			orders: fieldOrders.map(({ field, direction }) => [field.formattedName, direction === 'DESCENDING'])
		});
		return toStructuredQuery.apply(this, args);
	});
}

/** The client SDK, noting each query in place of sending it. */
export function recordingClientSdk(sdk) {
	function note({ _query: { path, collectionGroup, filters, explicitOrderBy } }) {
		recorded.queries.push({
			collection: collectionGroup ?? path.lastSegment(),
			isGroup: Boolean(collectionGroup),
			filters: filters.map(({ field, op }) => [field.canonicalString(), op]),
			orders: explicitOrderBy.map(({ field, dir }) => [field.canonicalString(), dir === 'desc'])
		});
		return { docs: [] };
	}
	return { ...sdk, where: notingCallers(sdk.where), orderBy: notingCallers(sdk.orderBy), onSnapshot: note, getDocs: note, getDocsFromServer: note };
}
