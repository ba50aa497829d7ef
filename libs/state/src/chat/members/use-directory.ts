import type { Member } from '@bim/client';
import { fetchDirectoryPage, UnansweredError } from '@bim/client';
import { LIMITS, searchKeyFor } from '@bim/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { groupBy, sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { Department } from '../../account/account.slice';
import { selectDepartments } from '../../account/account.slice';
import { actionApi } from '../../core/action-api';
import type { Failure } from '../../core/failure';
import { failureOf } from '../../core/failure';
import { selectMyId } from '../../core/reducers';
import { useAppSelector } from '../../messenger/hooks';
import type { Services } from '../../messenger/types';
import { adoptMembers } from './load-members';

export interface DirectorySection {
	departmentId: string | null;
	data: Member[];
}

const directoryApi = actionApi.injectEndpoints({
	endpoints: (build) => ({
		directory: build.infiniteQuery<Member[], string, Member | null>({
			infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page[LIMITS.listPage - 1] },
			async queryFn({ queryArg: searchKey, pageParam: after }, { dispatch, extra }) {
				try {
					const data = await fetchDirectoryPage(extra as Services, searchKey, after);
					dispatch(adoptMembers(data));
					return { data };
				} catch (error) {
					return { error: failureOf(new UnansweredError(error)) };
				}
			}
		})
	})
});

/** Pages come in the order of department ids, so only a list that is whole on its first page can be put in the order of names. */
function sectionsOf(members: Member[], departments: Department[], isOnePage: boolean): DirectorySection[] {
	const groups = Object.entries(groupBy(members, ({ departmentId }) => departmentId ?? ''));
	const sections = groups.map(([departmentId, data]) => ({ departmentId: departmentId || null, data }));
	const rankOf = ({ departmentId }: DirectorySection) => (departmentId ? departments.findIndex(({ id }) => id === departmentId) : Infinity);
	return isOnePage ? sortBy(sections, [rankOf]) : sections;
}

/** The colleagues that one can write to, searched on the server a page at a time. A null query asks nothing. */
export function useDirectory(query: string | null) {
	const myId = useAppSelector(selectMyId);
	const departments = useAppSelector(selectDepartments);
	const searchKey = query === null ? skipToken : searchKeyFor(query);
	const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = directoryApi.useDirectoryInfiniteQuery(searchKey);

	const listed = useMemo(() => {
		const fetched = data?.pages.flat() ?? [];
		const colleagues = fetched.filter(({ id, role }) => id !== myId && role !== 'bot');
		const sections = sectionsOf(colleagues, departments, fetched.length < LIMITS.listPage);
		return { sections, members: sections.flatMap((section) => section.data) };
	}, [data, departments, myId]);

	return {
		...listed,
		isLoading: isFetching,
		failure: error as Failure | undefined,
		hasMore: hasNextPage,
		loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
		retry: () => void refetch()
	};
}
