import type { Conversation, MessageCursor } from '@bim/client';
import { fetchConversation, fetchConversationPage } from '@bim/client';
import type { TextRange } from '@bim/domain';
import { LIMITS, matchRanges } from '@bim/domain';
import { clamp, orderBy, sumBy } from 'es-toolkit';
import type { AppThunk, Services } from '../../messenger/types';
import { readPage } from '../history/catch-up';
import { selectHistories } from '../history/histories.slice';
import { messagesIn } from '../history/history';
import { cachedHistories } from '../history/hold-history';
import type { Message } from '../history/message';
import { selectChatsByActivity } from '../list/chat-selectors';
import { selectChat } from '../list/chats.slice';
import { receiveConversations, restoreAllChats } from '../list/load-chats';

const PAGE = 200;

export interface SearchHit {
	message: Message;
	ranges: TextRange[];
}

export interface SearchFindings {
	/** Newest first. */
	hits: SearchHit[];
	searchedCount: number;
	/** From 0 to 1. */
	progress: number;
}

interface Search {
	query: string;
	/** With none, all of the member's conversations are searched. */
	conversationId?: string;
	signal: AbortSignal;
	onFindings: (findings: SearchFindings) => void;
}

/** How far one conversation has been searched, from its newest message back. */
interface Trail {
	hits: SearchHit[];
	searchedCount: number;
	oldest?: MessageCursor;
	reachesStart: boolean;
	/** Of the cache that it began in. */
	revision?: number | null;
}

const NEW_TRAIL: Trail = { hits: [], searchedCount: 0, reachesStart: false };

function extended(trail: Trail, messages: Message[], query: string, reachesStart: boolean): Trail {
	const hits = messages
		.map((message) => ({ message, ranges: matchRanges(message.body?.text ?? '', query) }))
		.filter(({ ranges }) => ranges.length > 0);
	return {
		hits: [...trail.hits, ...hits],
		searchedCount: trail.searchedCount + messages.length,
		oldest: messages.at(-1) ?? trail.oldest,
		reachesStart
	};
}

async function fetchAllConversations(services: Services, signal: AbortSignal): Promise<Conversation[]> {
	const conversations: Conversation[] = [];
	for (;;) {
		const page = await fetchConversationPage(services, PAGE, conversations.at(-1));
		conversations.push(...page);
		if (page.length < PAGE || signal.aborted) return conversations;
	}
}

/** The server cannot say how many messages are left without counting them, so progress goes by time. */
function shareSearched({ createdAt, lastMessageAt }: Conversation, { oldest, reachesStart }: Trail): number {
	return reachesStart || !oldest ? 1 : clamp((lastMessageAt - oldest.createdAt) / (lastMessageAt - createdAt + 1), 0, 1);
}

/**
 * Searches the cache, then older history. Every page is opened on the device and let go, so no index of clear text exists anywhere.
 * Rejects when the server is out of reach; what was reported until then stands.
 */
export function searchMessages({ query, conversationId, signal, onFindings }: Search): AppThunk<Promise<'done' | 'capped' | 'cancelled'>> {
	return async (dispatch, getState, services) => {
		const trails = new Map<string, Trail>();
		const allHits = () => [...trails.values()].flatMap(({ hits }) => hits);
		const reasonToStop = () => (signal.aborted ? 'cancelled' : allHits().length >= LIMITS.searchHits ? 'capped' : undefined);

		function report(progress: number) {
			const hits = orderBy(allHits(), [({ message }) => message.createdAt], ['desc']).slice(0, LIMITS.searchHits);
			if (!signal.aborted) onFindings({ hits, searchedCount: sumBy([...trails.values()], ({ searchedCount }) => searchedCount), progress });
		}

		async function searchCache(id: string) {
			const history = selectHistories(getState())[id] ?? (await cachedHistories.read(services, id));
			if (!history) return;
			const trail = extended(NEW_TRAIL, messagesIn(history, history.latest.ids), query, history.latest.reachesStart);
			trails.set(id, { ...trail, revision: history.revision });
			if (trail.hits.length > 0) report(0);
		}

		async function searchServer(conversation: Conversation, onPage: (share: number) => void) {
			const { id, revision } = conversation;
			const cached = trails.get(id);
			// A cache that is behind may lack new messages, or hold deleted ones.
			let trail = cached?.revision === revision ? cached : NEW_TRAIL;
			while (!trail.reachesStart && !reasonToStop()) {
				const page = await dispatch(readPage(id, 'older', trail.oldest, PAGE));
				trail = extended(trail, page, query, page.length < PAGE);
				trails.set(id, trail);
				if (trail.hits.length > 0 && !selectChat(getState(), id)) dispatch(receiveConversations([conversation]));
				onPage(shareSearched(conversation, trail));
			}
		}

		if (!conversationId) await dispatch(restoreAllChats());
		for (const id of conversationId ? [conversationId] : selectChatsByActivity(getState()).map((chat) => chat.id)) {
			if (!reasonToStop()) await searchCache(id);
		}
		report(0);

		if (!reasonToStop()) {
			const conversations = conversationId
				? [await fetchConversation(services, conversationId)]
				: await fetchAllConversations(services, signal);
			for (const [index, conversation] of conversations.entries())
				await searchServer(conversation, (share) => report((index + share) / conversations.length));
		}
		report(1);
		return reasonToStop() ?? 'done';
	};
}
