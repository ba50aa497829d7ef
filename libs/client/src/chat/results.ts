import type { Loaded } from '@bim/domain';
import type { Query, QueryDocumentSnapshot, QuerySnapshot } from 'firebase/firestore';
import { getDocsFromServer, limit, onSnapshot, orderBy, query } from 'firebase/firestore';
import { loadedFrom } from '../database';
import type { Stop } from '../listen';
import { keepListening } from '../listen';

/** Firestore's limit on the values of an `in` filter. */
export const IDS_PER_QUERY = 30;

const RECENT_CHANGES = 20;

export async function fetchAll<Doc extends object>(wanted: Query): Promise<Loaded<Doc>[]> {
	return (await getDocsFromServer(wanted)).docs.map(loadedFrom<Doc>);
}

/** Reports the results that are new or different each time the server confirms a query, so the work follows the change and not the list. */
export function watchChanges(
	watched: Query,
	onChanges: (changed: QueryDocumentSnapshot[], all: QueryDocumentSnapshot[]) => void,
	onRefused?: () => void
): Stop {
	const unreportedIds = new Set<string>();
	function report(snapshot: QuerySnapshot) {
		for (const { doc } of snapshot.docChanges()) unreportedIds.add(doc.id);
		if (snapshot.metadata.fromCache) return;
		const all = snapshot.docs;
		const changed = all.filter(({ id }) => unreportedIds.has(id));
		unreportedIds.clear();
		onChanges(changed, all);
	}
	return keepListening((onError) => onSnapshot(watched, { includeMetadataChanges: true }, report, onError), onRefused);
}

export interface RecentChanges<Value> {
	onChanges: (changed: Value[]) => void;
	/** More changed at once than the listener holds, so whatever was fetched earlier may be out of date. */
	onOverflow: () => void;
}

/** One small listener that keeps any number of fetched documents current. Start it before fetching them. */
export function watchRecentChanges<Doc extends object>(scope: Query, { onChanges, onOverflow }: RecentChanges<Loaded<Doc>>): Stop {
	let isFirst = true;
	return watchChanges(query(scope, orderBy('updatedAt', 'desc'), limit(RECENT_CHANGES)), (changed) => {
		if (changed.length > 0) onChanges(changed.map(loadedFrom<Doc>));
		if (changed.length === RECENT_CHANGES && !isFirst) onOverflow();
		isFirst = false;
	});
}
