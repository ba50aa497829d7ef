import { useCallback, useEffect } from 'react';
import { actionApi } from '../../core/action-api';
import { useCoreDispatch } from '../../core/action-hooks';

/** Gives a function that reads every answer on screen again, for when others may have changed things. */
export function useReread(): () => void {
	const dispatch = useCoreDispatch();
	return useCallback(() => void dispatch(actionApi.util.invalidateTags(['answer'])), [dispatch]);
}

/** Polls for as long as the answer itself says that something is under way; null stops. */
export function useRefetchEvery(intervalMs: number | null, refetch: () => unknown): void {
	useEffect(() => {
		if (intervalMs === null) return undefined;
		const timer = setInterval(refetch, intervalMs);
		return () => clearInterval(timer);
	}, [intervalMs, refetch]);
}
