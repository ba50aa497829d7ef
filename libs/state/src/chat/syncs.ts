import type { AppSync } from '../messenger/types';

export const CHAT_SYNCS: AppSync[] = [];
