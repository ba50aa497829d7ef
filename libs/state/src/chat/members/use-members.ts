import type { Member } from '@bim/client';
import { compact } from 'es-toolkit';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../messenger/hooks';
import { loadMembers } from './load-members';
import { selectMember } from './members.slice';

/** Takes the ids joined by commas, so that a list rebuilt at every render loads once. */
function useLoadedMembers(joinedIds: string | null | undefined): void {
	const dispatch = useAppDispatch();
	useEffect(() => {
		if (joinedIds) void dispatch(loadMembers(joinedIds.split(',')));
	}, [dispatch, joinedIds]);
}

export function useMember(id: string | null | undefined): Member | undefined {
	useLoadedMembers(id);
	return useAppSelector((state) => selectMember(state, id));
}

/** Those that have loaded, in the order given. */
export function useMembers(ids: readonly string[]): Member[] {
	useLoadedMembers(ids.join(','));
	return useAppSelector((state) => compact(ids.map((id) => selectMember(state, id))), shallowEqual);
}
