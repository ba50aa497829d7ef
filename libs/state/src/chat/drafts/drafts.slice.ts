import type { Mention } from '@bim/domain';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import { chatDropped } from '../list/chats.slice';

export interface Draft {
	text: string;
	mentions?: Mention[];
	replyToId?: string;
}

const initialState: { byConversation: Record<string, Draft> } = { byConversation: {} };

export const draftsSlice = createSlice({
	name: 'drafts',
	initialState,
	reducers: {
		draftChanged({ byConversation }, { payload: { conversationId, ...draft } }: PayloadAction<Draft & { conversationId: string }>) {
			if (draft.text.trim() || draft.replyToId) byConversation[conversationId] = draft;
			else delete byConversation[conversationId];
		}
	},
	extraReducers: (builder) => builder.addCase(chatDropped, ({ byConversation }, { payload: id }) => void delete byConversation[id]),
	selectors: {
		selectDraft: (state, conversationId: string): Draft | undefined => state.byConversation[conversationId]
	}
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
