import type { Loaded } from '@bim/domain';
import { SECOND_MS } from '@bim/domain';
import type { DocumentReference, FirestoreError, Query, QuerySnapshot } from 'firebase/firestore';
import { onSnapshot } from 'firebase/firestore';
import { loadedFrom } from './database';

export type Stop = () => void;

const LONGEST_WAIT_MS = 30 * SECOND_MS;

/** A Firestore listener that fails is finished, so this starts it again, waiting longer each time. */
export function keepListening(listen: (onError: (error: FirestoreError) => void) => Stop, onRefused?: () => void): Stop {
	let waitMs = SECOND_MS;
	let stop = listen(retry);

	function retry(error: FirestoreError) {
		// This is how the SDK ends the listeners of a client that has been closed.
		if (error.code === 'aborted') return;
		const timer = setTimeout(() => (stop = listen(retry)), waitMs);
		stop = () => clearTimeout(timer);
		waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS);
		if (error.code === 'permission-denied') onRefused?.();
	}

	return () => stop();
}

/** Reports a document, or null once the server says that there is none. Offline, "none" only means "not cached", and is not reported. */
export function watchDocument<Doc extends object>(ref: DocumentReference, onChange: (doc: Loaded<Doc> | null) => void, onRefused?: () => void): Stop {
	return keepListening(
		(onError) =>
			onSnapshot(
				ref,
				{ includeMetadataChanges: true },
				(snapshot) => {
					if (snapshot.exists()) onChange(loadedFrom<Doc>(snapshot));
					else if (!snapshot.metadata.fromCache) onChange(null);
				},
				onError
			),
		onRefused
	);
}

/** Reports a query's results whenever the server confirms them. The SDK's cache starts empty, so its own answers would be partial. */
export function watchQuery(query: Query, onChange: (snapshot: QuerySnapshot) => void, onRefused?: () => void): Stop {
	return keepListening(
		(onError) => onSnapshot(query, { includeMetadataChanges: true }, (snapshot) => snapshot.metadata.fromCache || onChange(snapshot), onError),
		onRefused
	);
}
