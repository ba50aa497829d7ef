import type { ActionInput, ReadingActionName } from '@bim/domain';
import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { createApi } from '@reduxjs/toolkit/query/react';
import type { Failure } from './failure';
import { failureOf } from './failure';
import type { CoreServices } from './services';

interface Reading {
	action: ReadingActionName;
	input: object;
}

export interface Page<Item> {
	items: Item[];
	next: string | null;
}

const callAction: BaseQueryFn<Reading, unknown, Failure> = async ({ action, input }, { extra }) => {
	try {
		return { data: await (extra as CoreServices).call(action, input as ActionInput<ReadingActionName>) };
	} catch (error) {
		return { error: failureOf(error) };
	}
};

/** Caches what reading actions answer. Any change made through `useCall` makes all of it stale, and what is on screen is read again. */
export const actionApi = createApi({
	reducerPath: 'answers',
	baseQuery: callAction,
	tagTypes: ['answer'],
	refetchOnMountOrArgChange: true,
	endpoints: (build) => ({
		answer: build.query<unknown, Reading>({ query: (reading) => reading, providesTags: ['answer'] }),
		pages: build.infiniteQuery<Page<unknown>, Reading, string | null>({
			query: ({ queryArg: { action, input }, pageParam }) => ({ action, input: { ...input, cursor: pageParam ?? undefined } }),
			infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.next },
			providesTags: ['answer']
		})
	})
});
