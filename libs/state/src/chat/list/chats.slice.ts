import type { Conversation, Participant } from '@bim/client';
import type { StoredPreview } from '@bim/domain';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createEntityAdapter, createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { isEqual } from 'es-toolkit';
import type { Chat, ChatPreview, MarkChanges, Tally } from './chat';
import { applyMarkChanges } from './chat';

export const FIRST_WINDOW_SIZE = 30;

interface ListState {
	/** How many of the most recently active conversations are listened to. A new object starts the listener afresh. */
	window: { size: number };
	/** What the server last listed in the window. */
	windowIds: string[];
	isLoading: boolean;
	/** The chats whose participant the server has confirmed since the app started. */
	confirmedIds: Record<string, true>;
}

const adapter = createEntityAdapter<Chat>();
const initialState = () =>
	adapter.getInitialState<ListState>({ window: { size: FIRST_WINDOW_SIZE }, windowIds: [], isLoading: true, confirmedIds: {} });

type ChatsState = ReturnType<typeof initialState>;

const newChat = (conversation: Conversation): Chat => ({
	id: conversation.id,
	conversation,
	preview: null,
	isPreviewStale: conversation.preview !== null,
	participant: null,
	markChanges: null,
	tally: { revision: null, incomingTimes: [], oldestAt: null }
});

/** Whatever stays equal keeps its identity, so that it is neither drawn nor saved again. */
function changeChat(state: ChatsState, id: string, change: (chat: Chat) => Partial<Chat>): void {
	const chat = original(state)?.entities[id];
	if (chat) state.entities[id] = copyWithStructuralSharing(chat, { ...chat, ...change(chat) });
}

const newerOf = (held: Participant | null, heard: Participant) => (held && held.updatedAt > heard.updatedAt ? held : heard);

export const chatsSlice = createSlice({
	name: 'chats',
	initialState,
	reducers: {
		chatsRestored: (state, { payload }: PayloadAction<Chat[]>) => adapter.addMany(state, payload),
		chatsBecameReadable: (state) => void (state.isLoading = false),
		conversationsReceived(state, { payload }: PayloadAction<Conversation[]>) {
			for (const conversation of payload) {
				changeChat(state, conversation.id, (chat) => ({
					conversation,
					isPreviewStale: chat.isPreviewStale || !isEqual(chat.conversation.preview, conversation.preview)
				}));
			}
			adapter.addMany(state, payload.map(newChat));
		},
		windowListed(state, { payload }: PayloadAction<string[]>) {
			state.windowIds = payload;
			state.isLoading = false;
		},
		// A wider listener reads everything again, and doubling keeps the total to twice the list.
		windowWidened: (state) => void (state.window.size *= 2),
		previewOpened(state, { payload }: PayloadAction<{ id: string; stored: StoredPreview | null; preview: ChatPreview | null }>) {
			changeChat(state, payload.id, ({ conversation }) => ({
				preview: payload.preview,
				isPreviewStale: !isEqual(conversation.preview, payload.stored)
			}));
		},
		chatTallied(state, { payload: { id, tally } }: PayloadAction<{ id: string; tally: Tally }>) {
			changeChat(state, id, () => ({ tally }));
		},
		participantsReceived(state, { payload }: PayloadAction<Participant[]>) {
			for (const heard of payload.filter(({ conversationId }) => conversationId in state.entities)) {
				changeChat(state, heard.conversationId, ({ participant }) => ({ participant: newerOf(participant, heard) }));
				state.confirmedIds[heard.conversationId] = true;
			}
		},
		participantsDoubted(state, { payload }: PayloadAction<string[]>) {
			for (const id of payload) delete state.confirmedIds[id];
		},
		marksChanged(state, { payload: { id, changes } }: PayloadAction<{ id: string; changes: MarkChanges }>) {
			changeChat(state, id, ({ markChanges }) => ({ markChanges: { ...markChanges, ...changes } }));
		},
		marksSaved(state, { payload: { before, changes } }: PayloadAction<{ before: Participant; changes: MarkChanges }>) {
			// The listener will bring the write's real time; until then it only has to outrank what it replaced.
			const saved = { ...before, ...applyMarkChanges(before, changes), updatedAt: before.updatedAt + 1 };
			changeChat(state, before.conversationId, ({ participant, markChanges }) => ({
				participant: newerOf(participant, saved),
				markChanges: isEqual(markChanges, changes) ? null : markChanges
			}));
		},
		chatDropped(state, { payload: id }: PayloadAction<string>) {
			adapter.removeOne(state, id);
			delete state.confirmedIds[id];
		},
		chatsForgotten: ({ windowIds }) => ({ ...initialState(), windowIds: [...windowIds] })
	},
	selectors: {
		selectChatsById: (state) => state.entities,
		selectChat: (state, id: string): Chat | undefined => state.entities[id],
		selectConversation: (state, id: string) => state.entities[id]?.conversation,
		selectWindow: (state) => state.window,
		selectWindowIds: (state) => state.windowIds,
		selectConfirmedIds: (state) => state.confirmedIds,
		selectAreChatsLoading: (state) => state.isLoading,
		selectHasMoreChats: (state) => state.ids.length >= state.window.size
	}
});

export const {
	chatsRestored,
	chatsBecameReadable,
	conversationsReceived,
	windowListed,
	windowWidened,
	previewOpened,
	chatTallied,
	participantsReceived,
	participantsDoubted,
	marksChanged,
	marksSaved,
	chatDropped,
	chatsForgotten
} = chatsSlice.actions;
export const {
	selectChatsById,
	selectChat,
	selectConversation,
	selectWindow,
	selectWindowIds,
	selectConfirmedIds,
	selectAreChatsLoading,
	selectHasMoreChats
} = chatsSlice.selectors;
