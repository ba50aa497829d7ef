import type { AppThunk } from '@bim/state';
import { selectIsOffline, useAppDispatch, useAppSelector } from '@bim/state';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

export type PagingStatus = 'idle' | 'loading' | 'failed';

/** Loads pages at one end of the history. After a failure it waits for a tap, or for the connection to return. */
export function usePaging(conversationId: string, loadPage: (conversationId: string) => AppThunk<Promise<unknown>>) {
	const dispatch = useAppDispatch();
	const isOffline = useAppSelector(selectIsOffline);
	const [status, setStatus] = useState<PagingStatus>('idle');

	const load = useCallback(() => {
		setStatus('loading');
		dispatch(loadPage(conversationId)).then(
			() => setStatus('idle'),
			() => setStatus('failed')
		);
	}, [dispatch, loadPage, conversationId]);

	const resume = useEffectEvent(() => status === 'failed' && load());
	useEffect(() => void (isOffline || resume()), [isOffline]);

	return { load, status };
}
