import type { ActionInput } from '@bim/domain';
import type { AppThunk } from '../../messenger/types';

/** The result comes back through the conversation's listener, as it does for everyone else. */
function asking<Name extends 'message.edit' | 'message.delete' | 'message.react' | 'message.pin'>(action: Name) {
	return (input: ActionInput<Name>): AppThunk<Promise<void>> =>
		async (_dispatch, _getState, { call }) =>
			void (await call(action, input));
}

export const editMessage = asking('message.edit');
export const deleteMessage = asking('message.delete');
export const reactToMessage = asking('message.react');
export const pinMessage = asking('message.pin');
