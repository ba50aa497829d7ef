import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { selectClockOffsetMs } from '../../account/account.slice';
import type { AppState } from '../../messenger/types';

export const NO_IDS: string[] = [];

// `shallowEqual` lists an array's keys first, which is slow for thousands of messages.
export const haveSameItems = (one: unknown[], other: unknown[]) => one.length === other.length && one.every((item, index) => item === other[index]);

/** Makes a selector whose list keeps its identity for as long as it has the same items. */
export const createListSelector = createSelectorCreator({ memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveSameItems } });

/** The time by the server's clock, with which stored times can be compared. */
export const serverNow = (state: AppState) => Date.now() + selectClockOffsetMs(state);
