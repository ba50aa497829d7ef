import type { Keep } from '../core/reducers';

export const chatReducers = (_keep: Keep) => ({});
