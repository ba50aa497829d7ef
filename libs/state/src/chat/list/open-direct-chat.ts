import { directConversationId } from '@bim/domain';
import type { AppThunk } from '../../messenger/types';
import { selectChat } from './chats.slice';
import { restoreChats } from './load-chats';

/** Gives the id of the direct conversation with a colleague. One that the device already knows needs no server. */
export function openDirectChat(memberId: string): AppThunk<Promise<string>> {
	return async (dispatch, getState, { call, identity }) => {
		const id = directConversationId(identity.memberId, memberId);
		await dispatch(restoreChats([id]));
		return selectChat(getState(), id) ? id : (await call('direct.open', { memberId })).id;
	};
}
