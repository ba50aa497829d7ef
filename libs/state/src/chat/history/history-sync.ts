import { LIMITS } from '@bim/domain';
import type { AppSync } from '../../messenger/types';
import { onEachChange, whileListed } from '../background/react-to-each';
import { createListSelector } from '../background/selectors';
import { workThrough } from '../background/work-through';
import type { Tally } from '../list/chat';
import { selectChatIds } from '../list/chat-selectors';
import { chatTallied, selectChatsById } from '../list/chats.slice';
import { selectOpenChatIds } from '../view/view-selectors';
import { catchUp } from './catch-up';
import { followHistory } from './follow-history';
import { selectHistories, selectHistory } from './histories.slice';
import type { History } from './history';
import { messagesIn } from './history';
import { cachedHistories, holdHistory } from './hold-history';

/** Enough for a badge to say "99+". */
const COUNTED_UNREAD = 100;
const CAUGHT_UP_AT_ONCE = 4;

/** Each catch-up reads the latest changes again, so the busier a conversation is, the less often it is fetched. */
const REST_PER_CHANGE_MS = 40;

export function tallyOf(history: History, myId: string): Tally {
	const cached = messagesIn(history, history.latest.ids.slice(0, LIMITS.cachedMessages));
	const incoming = cached.filter(({ senderId }) => senderId !== myId).slice(0, COUNTED_UNREAD);
	return { revision: history.revision, incomingTimes: incoming.map(({ createdAt }) => createdAt), oldestAt: cached.at(-1)?.createdAt ?? null };
}

const selectLaggingIds = createListSelector([selectChatIds, selectChatsById, selectOpenChatIds], (ids, chats, openIds) =>
	ids.filter((id) => chats[id]?.tally.revision !== chats[id]?.conversation.revision && !openIds.includes(id))
);

/** An open conversation has a listener. The others in the list are fetched when their revision rises, so listeners never multiply. */
export const historySync: AppSync = (context) => {
	const { services, dispatch, getState } = context;
	const tally = (id: string) => dispatch(chatTallied({ id, tally: tallyOf(selectHistory(getState(), id), services.identity.memberId) }));

	const catchUpAndRest = (id: string, restFor: (waitMs: number) => void) =>
		dispatch(
			holdHistory(id, async () => {
				restFor((await dispatch(catchUp(id))) * REST_PER_CHANGE_MS);
				tally(id);
			})
		);

	cachedHistories.mirror(context, selectHistories);
	onEachChange(context, selectHistories, (id, history) => history && tally(id));
	whileListed(context, selectOpenChatIds, (id) => dispatch(followHistory(id)));
	workThrough(context, { selectDueIds: selectLaggingIds, work: catchUpAndRest, atOnce: CAUGHT_UP_AT_ONCE });
};
