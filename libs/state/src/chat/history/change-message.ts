import type { ActionInput } from '@bim/domain';
import { union, without } from 'es-toolkit';
import type { AppThunk } from '../../messenger/types';
import { selectMessage } from '../view/view-selectors';
import { viewChanged } from '../view/views.slice';
import type { Reaction } from './message';

/** The result comes back through the conversation's listener, as it does for everyone else. */
function asking<Name extends 'message.edit' | 'message.delete' | 'message.pin'>(action: Name) {
	return (input: ActionInput<Name>): AppThunk<Promise<void>> =>
		async (_dispatch, _getState, { call }) =>
			void (await call(action, input));
}

export const editMessage = asking('message.edit');
export const deleteMessage = asking('message.delete');
export const pinMessage = asking('message.pin');

function withReaction(reactions: Reaction[], memberId: string, { emoji, on }: { emoji: string; on: boolean }): Reaction[] {
	const chips = reactions.some((chip) => chip.emoji === emoji) ? reactions : [...reactions, { emoji, memberIds: [] }];
	const toggled = ({ memberIds }: Reaction) => ({ emoji, memberIds: on ? union(memberIds, [memberId]) : without(memberIds, memberId) });
	return chips.map((chip) => (chip.emoji === emoji ? toggled(chip) : chip)).filter(({ memberIds }) => memberIds.length > 0);
}

/** The reaction shows at once, and goes again if the server does not take it. */
export function reactToMessage(input: ActionInput<'message.react'>): AppThunk<Promise<void>> {
	return async (dispatch, getState, { call, identity }) => {
		const id = input.conversationId;
		const message = selectMessage(getState(), id, input.messageId);
		const foreseen = message && { ...message, reactions: withReaction(message.reactions, identity.memberId, input) };
		dispatch(viewChanged({ id, changes: { foreseen } }));
		try {
			await call('message.react', input);
		} catch (error) {
			dispatch(viewChanged({ id, changes: { foreseen: undefined } }));
			throw error;
		}
	};
}
