import type { AppSync } from '../messenger/types';

export const PERSONAL_SYNCS: AppSync[] = [];
