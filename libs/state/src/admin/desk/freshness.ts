import { useEffect } from 'react';

/** Polls for as long as the answer itself says that something is under way; null stops. */
export function useRefetchEvery(intervalMs: number | null, refetch: () => unknown): void {
	useEffect(() => {
		if (intervalMs === null) return undefined;
		const timer = setInterval(refetch, intervalMs);
		return () => clearInterval(timer);
	}, [intervalMs, refetch]);
}
