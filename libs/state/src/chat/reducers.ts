import type { Keep } from '../core/reducers';
import { draftsSlice } from './drafts/drafts.slice';
import { historiesSlice } from './history/histories.slice';
import { chatsSlice } from './list/chats.slice';
import { membersSlice } from './members/members.slice';
import { outboxSlice } from './outbox/outbox.slice';
import { presenceSlice } from './presence/presence.slice';
import { viewsSlice } from './view/views.slice';

/** Members, chats, histories and the outbox are stored too, but an entry at a time, by their syncs. */
export const chatReducers = (keep: Keep) => ({
	members: membersSlice.reducer,
	chats: chatsSlice.reducer,
	histories: historiesSlice.reducer,
	views: viewsSlice.reducer,
	outbox: outboxSlice.reducer,
	presence: presenceSlice.reducer,
	drafts: keep(draftsSlice, 'settings')
});
