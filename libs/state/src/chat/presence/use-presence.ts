import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../messenger/hooks';
import type { Presence } from './presence.slice';
import { presenceHidden, presenceShown, selectPresence } from './presence.slice';

/** Undefined for someone who has never been seen. */
export function usePresence(memberId: string | null | undefined): Presence | undefined {
	const dispatch = useAppDispatch();
	useEffect(() => {
		if (!memberId) return;
		dispatch(presenceShown(memberId));
		return () => void dispatch(presenceHidden(memberId));
	}, [dispatch, memberId]);
	return useAppSelector((state) => selectPresence(state, memberId));
}
