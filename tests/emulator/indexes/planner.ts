import { difference, isEqual, uniq } from 'es-toolkit';

const ID = '__name__';
const EQUALITIES = ['==', 'in', 'EQUAL', 'IN'];
const CONTAINS = ['array-contains', 'array-contains-any', 'ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

/**
 * What a query asks of an index, from `{ collection, isGroup, filters: [[field, operator]], orders: [[field, isDescending]] }`:
 * fields to `match`, in any order, and then fields to `sort` by.
 */
export function needOf({ collection, isGroup = false, filters = [], orders = [] }) {
	const fieldsWith = (isOperator) => uniq(filters.filter(([, operator]) => isOperator(operator)).map(([field]) => field)).sort();
	const equal = fieldsWith((operator) => EQUALITIES.includes(operator)).filter((field) => field !== ID);
	const containing = fieldsWith((operator) => CONTAINS.includes(operator));
	const ranged = fieldsWith((operator) => ![...EQUALITIES, ...CONTAINS].includes(operator));

	const sorted = [
		...orders,
		...difference(
			ranged,
			orders.map(([field]) => field)
		).map((field) => [field, orders.at(-1)?.[1] ?? false])
	];
	// Every index ends with the document id, in the direction of its last field.
	if (isEqual(sorted.at(-1), [ID, sorted.at(-2)?.[1] ?? false])) sorted.pop();
	return {
		collection,
		scope: isGroup ? 'COLLECTION_GROUP' : 'COLLECTION',
		match: [...containing.map((field) => `${field} CONTAINS`), ...equal],
		sort: sorted.map(([field, isDescending]) => `${field} ${isDescending ? 'DESCENDING' : 'ASCENDING'}`)
	};
}

const partsOf = ({ fields }) => fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);

function singleFieldIndexes({ fieldOverrides }, collectionGroup, fieldPath) {
	const covers = (override) => override.collectionGroup === collectionGroup && `${fieldPath}.`.startsWith(`${override.fieldPath}.`);
	const kinds = fieldOverrides.find(covers)?.indexes ?? [{ order: 'ASCENDING' }, { order: 'DESCENDING' }, { arrayConfig: 'CONTAINS' }];
	return kinds.map(({ queryScope = 'COLLECTION', ...kind }) => ({ collectionGroup, queryScope, fields: [{ fieldPath, ...kind }] }));
}

/**
 * The indexes of an index file that serve a need, or null when production would refuse the query. Firestore merges indexes that
 * share their sort fields. It promises that for equalities only, so a query on an array must have one index to itself.
 */
export function indexesServing(file, { collection, scope, match, sort }) {
	const fields = [...match, ...sort].map((part) => part.split(' ')[0]);
	if (fields.length === 0) return [];

	const usable = [...file.indexes, ...fields.flatMap((field) => singleFieldIndexes(file, collection, field))].flatMap((index) => {
		const parts = partsOf(index);
		const matched = parts.slice(0, Math.max(0, parts.length - sort.length)).map((part) => part.replace(/ (A|DE)SCENDING$/, ''));
		const fits = isEqual(parts.slice(matched.length), sort) && difference(matched, match).length === 0;
		return index.collectionGroup === collection && index.queryScope === scope && fits ? [{ index, matched }] : [];
	});

	const whole = usable.find(({ matched }) => matched.length === match.length);
	if (whole) return [whole.index];
	const isMerged =
		usable.length > 0 &&
		difference(
			match,
			usable.flatMap(({ matched }) => matched)
		).length === 0;
	return isMerged && !match.some((part) => part.endsWith('CONTAINS')) ? usable.map(({ index }) => index) : null;
}
