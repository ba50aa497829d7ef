import type { Keep } from '../core/reducers';

export const personalReducers = (_keep: Keep) => ({});
