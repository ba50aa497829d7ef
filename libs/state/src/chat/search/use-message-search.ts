import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAppDispatch } from '../../messenger/hooks';
import type { SearchFindings } from './search-messages';
import { searchMessages } from './search-messages';

export type SearchStatus = 'idle' | 'searching' | 'done' | 'cancelled' | 'capped' | 'unreachable';

type Outcome = SearchFindings & { status: SearchStatus };

const NOTHING_YET: SearchFindings = { hits: [], searchedCount: 0, progress: 0 };

/** Searches one conversation, or all of them, afresh whenever the query changes. */
export function useMessageSearch(query: string, conversationId?: string) {
	const dispatch = useAppDispatch();
	const words = query.trim();
	const [round, setRound] = useState(0);
	const search = useMemo(() => ({ query: words, conversationId, round }), [words, conversationId, round]);
	const [latest, setLatest] = useState<{ search: typeof search; outcome: Partial<Outcome> }>();

	const outcome: Outcome = { ...NOTHING_YET, status: words ? 'searching' : 'idle', ...(latest?.search === search && latest.outcome) };
	const isSearching = outcome.status === 'searching';
	const update = useCallback(
		(change: Partial<Outcome>) => setLatest((before) => ({ search, outcome: { ...(before?.search === search && before.outcome), ...change } })),
		[search]
	);

	useEffect(() => {
		if (!isSearching) return;
		const life = new AbortController();
		const { signal } = life;
		const finish = (status: SearchStatus) => signal.aborted || update({ status });
		dispatch(searchMessages({ ...search, signal, onFindings: update })).then(finish, () => finish('unreachable'));
		return () => life.abort();
	}, [dispatch, search, isSearching, update]);

	return { ...outcome, cancel: () => update({ status: 'cancelled' }), restart: () => setRound(round + 1) };
}
