import type { AppThunk } from '@bim/state';
import { selectIsOffline, useAppDispatch, useAppSelector } from '@bim/state';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

/** Loads pages at one end of the history. After a failure it waits for a tap, or for the connection to return. */
export function usePaging(conversationId: string, loadPage: (conversationId: string) => AppThunk<Promise<unknown>>) {
	const dispatch = useAppDispatch();
	const isOffline = useAppSelector(selectIsOffline);
	const [hasFailed, setHasFailed] = useState(false);

	const load = useCallback(() => {
		dispatch(loadPage(conversationId)).then(
			() => setHasFailed(false),
			() => setHasFailed(true)
		);
	}, [dispatch, loadPage, conversationId]);

	const resume = useEffectEvent(() => hasFailed && load());
	useEffect(() => void (isOffline || resume()), [isOffline]);

	return { load, hasFailed };
}
