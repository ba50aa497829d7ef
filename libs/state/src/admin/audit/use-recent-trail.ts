import { useAnswer } from '../../core/action-hooks';

const RECENT_ENTRIES = 10;

/** The newest entries about a member, for their page. */
export const useRecentTrail = (targetId: string) => useAnswer('audit.list', { targetId, size: RECENT_ENTRIES });
