import type { Call } from '@bim/client';
import type { ActionInput, ActionOutput, ReadingActionName } from '@bim/domain';
import { definitionOf } from '@bim/domain';
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import type { Page } from './action-api';
import { actionApi } from './action-api';
import type { Failure } from './failure';
import type { CoreState } from './reducers';
import type { CoreServices } from './services';

type PagedActionName = { [Name in ReadingActionName]: ActionOutput<Name> extends Page<unknown> ? Name : never }[ReadingActionName];
type ItemOf<Name extends PagedActionName> = ActionOutput<Name> extends Page<infer Item> ? Item : never;

export const useCoreDispatch = useDispatch.withTypes<ThunkDispatch<CoreState, CoreServices, UnknownAction>>();

/** Calls any action. After a change, even one with an unknown outcome, every answer on screen is read again. */
export function useCall(): Call {
	const dispatch = useCoreDispatch();
	return useMemo<Call>(
		() => (action, input, options) =>
			dispatch((_dispatch, _getState, { call }) =>
				call(action, input, options).finally(() => definitionOf(action).reads || dispatch(actionApi.util.invalidateTags(['answer'])))
			),
		[dispatch]
	);
}

/** The answer of a reading action; a null input asks nothing. `latest` keeps the previous answer while a new input loads. */
export function useAnswer<Name extends ReadingActionName>(action: Name, input: ActionInput<Name> | null, options?: { pollingInterval?: number }) {
	const { currentData, data, error, isFetching, refetch } = actionApi.useAnswerQuery(input ? { action, input } : skipToken, options);
	return {
		answer: currentData as ActionOutput<Name> | undefined,
		latest: data as ActionOutput<Name> | undefined,
		failure: error as Failure | undefined,
		isFetching,
		refetch
	};
}

/** A list that grows a page at a time. `items` is undefined until the first page arrives. */
export function useGrowingList<Name extends PagedActionName>(action: Name, input: ActionInput<Name>) {
	const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = actionApi.usePagesInfiniteQuery({ action, input });
	const items = useMemo(() => data?.pages.flatMap((page) => page.items) as ItemOf<Name>[] | undefined, [data]);
	const loadMore = () => void (hasNextPage && !isFetching && fetchNextPage());
	return { items, failure: error as Failure | undefined, isFetching, hasMore: hasNextPage, loadMore, refetch };
}
