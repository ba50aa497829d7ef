import type { Stop } from '@bim/client';
import { watchConversation } from '@bim/client';
import { difference } from 'es-toolkit';
import type { AppSync, AppThunk } from '../../messenger/types';
import { whileListed } from '../background/react-to-each';
import { createListSelector } from '../background/selectors';
import { marksOf } from '../list/chat';
import { selectChat, selectChatsById, selectWindowIds } from '../list/chats.slice';
import { confirmChat, receiveConversations, restoreChats } from '../list/load-chats';
import { selectViewIds, selectViewsById, viewChanged } from './views.slice';

const selectUnlistedIds = createListSelector([selectViewIds, selectWindowIds], difference<string>);

const selectIdsLackingSpan = createListSelector([selectViewsById, selectChatsById], (views, chats) =>
	Object.keys(views).filter((id) => !views[id]?.unreadSpan && chats[id]?.participant)
);

/** For an open conversation that the list's own listener does not cover. */
function followUnlistedChat(id: string): AppThunk<Stop> {
	return (dispatch, getState, services) => {
		const confirm = () =>
			dispatch(confirmChat(id)).then(
				(isMine) => dispatch(viewChanged({ id, changes: { isGone: !isMine } })),
				() => dispatch(viewChanged({ id, changes: { hasFailed: true } }))
			);

		const restored = dispatch(restoreChats([id]));
		void restored.then(() => selectChat(getState(), id) ?? void confirm());
		return watchConversation(
			services,
			id,
			(conversation) => void restored.then(() => dispatch(receiveConversations([conversation]))),
			() => void confirm()
		);
	};
}

function noteUnreadSpan(id: string): AppThunk {
	return (dispatch, getState) => {
		const chat = selectChat(getState(), id);
		const marks = marksOf(chat);
		if (chat && marks) dispatch(viewChanged({ id, changes: { unreadSpan: { after: marks.lastReadAt, upTo: chat.conversation.lastMessageAt } } }));
	};
}

export const viewSync: AppSync = (context) => {
	const { dispatch, onChange } = context;
	onChange(selectIdsLackingSpan, (ids) => ids.forEach((id) => dispatch(noteUnreadSpan(id))));
	whileListed(context, selectUnlistedIds, (id) => dispatch(followUnlistedChat(id)));
};
