import { LIMITS } from '@bim/domain';
import { compact, groupBy, isEqual, keyBy, mapValues } from 'es-toolkit';
import type { Message } from './message';
import { isNewer } from './message';

/** An unbroken stretch of a conversation, newest first. */
export interface Run {
	ids: string[];
	reachesStart: boolean;
}

/** What the device holds of one conversation. */
export interface History {
	/** By the first character of the id, then by id, so that an arrival copies one small shelf and not thousands of entries. */
	shelves: Record<string, Record<string, Message>>;
	/** Starts at the newest message. */
	latest: Run;
	/** How many of the oldest in `latest` the reader has yet to scroll to. */
	hiddenCount: number;
	/** Shown in place of `latest` after a jump far back. */
	excerpt: Run | null;
	/** The `updatedAt` of the newest change taken in; null before the first page. */
	syncedAt: number | null;
	/** The conversation's revision when it was last caught up. */
	revision: number | null;
}

export const EMPTY_HISTORY: History = {
	shelves: {},
	latest: { ids: [], reachesStart: false },
	hiddenCount: 0,
	excerpt: null,
	syncedAt: null,
	revision: null
};

const shelfOf = (id: string) => id.charAt(0);
const idsOf = (messages: Message[]) => messages.map(({ id }) => id);
const isLastPage = (page: Message[]) => page.length < LIMITS.messagePage;
const newestChange = (messages: Message[], since: number | null) => Math.max(since ?? 0, ...messages.map(({ updatedAt }) => updatedAt));

export const messageIn = (history: History | undefined, id: string | undefined) =>
	id === undefined ? undefined : history?.shelves[shelfOf(id)]?.[id];
export const messagesIn = (history: History, ids: string[]) => compact(ids.map((id) => messageIn(history, id)));
export const oldestIn = (history: History, run: Run) => messageIn(history, run.ids.at(-1));

/** Holds messages without giving them a place in a run, as for a quote. An older or equal copy of one already held changes nothing. */
export function withMessages(history: History, messages: Message[]): History {
	const news = messages.filter((message) => {
		const held = messageIn(history, message.id);
		return !held || (message.updatedAt >= held.updatedAt && !isEqual(message, held));
	});
	if (news.length === 0) return history;
	const byShelf = groupBy(news, ({ id }) => shelfOf(id));
	const changed = mapValues(byShelf, (added, shelf) => ({ ...history.shelves[shelf], ...keyBy(added, ({ id }) => id) }));
	return { ...history, shelves: { ...history.shelves, ...changed } };
}

export function historyFromNewestPage(page: Message[]): History {
	return { ...withMessages(EMPTY_HISTORY, page), latest: { ids: idsOf(page), reachesStart: isLastPage(page) }, syncedAt: newestChange(page, null) };
}

/** Looks from the newest end, where nearly every arrival belongs. */
function placed(history: History, ids: string[], message: Message): string[] {
	const place = ids.findIndex((id) => !isNewer(messageIn(history, id) ?? message, message));
	if (place < 0) return [...ids, message.id];
	return ids[place] === message.id ? ids : ids.slice(0, place).concat(message.id, ids.slice(place));
}

/** Takes in new and changed messages. One from before the oldest held would leave a gap, so it only replaces a copy of itself. */
export function withChanges(history: History, changes: Message[]): History {
	const { latest } = history;
	const oldest = oldestIn(history, latest);
	const isWithin = (message: Message) => latest.reachesStart || !oldest || !isNewer(oldest, message);

	const stocked = withMessages(
		history,
		changes.filter((message) => isWithin(message) || messageIn(history, message.id))
	);
	const ids = changes.filter(isWithin).reduce((soFar, message) => placed(stocked, soFar, message), latest.ids);
	const syncedAt = newestChange(changes, history.syncedAt);
	if (stocked === history && ids === latest.ids && syncedAt === history.syncedAt) return history;
	return { ...stocked, latest: { ...latest, ids }, syncedAt };
}

const continued = (run: Run, page: Message[]): Run => ({ ids: run.ids.concat(idsOf(page)), reachesStart: isLastPage(page) });

export function withOlderPage(history: History, page: Message[]): History {
	return { ...withMessages(history, page), latest: continued(history.latest, page), hiddenCount: history.hiddenCount + page.length };
}

export function withOlderExcerptPage(history: History, page: Message[]): History {
	return history.excerpt ? { ...withMessages(history, page), excerpt: continued(history.excerpt, page) } : history;
}

/** The page comes oldest first. Once the excerpt meets the latest messages, the two become one run. */
export function withNewerExcerptPage(history: History, page: Message[]): History {
	const { excerpt, latest } = history;
	if (!excerpt) return history;
	const oldestLatest = oldestIn(history, latest);
	const between = page.filter((message) => oldestLatest && isNewer(oldestLatest, message));
	const stocked = withMessages(history, between);
	const ids = [...idsOf(between).reverse(), ...excerpt.ids];
	if (!isLastPage(between)) return { ...stocked, excerpt: { ...excerpt, ids } };
	return { ...stocked, latest: { ...excerpt, ids: [...new Set([...latest.ids, ...ids])] }, hiddenCount: 0, excerpt: null };
}

/** A message with a page on either side, each nearest first. */
export interface Surroundings {
	message: Message;
	older: Message[];
	newer: Message[];
}

export function withExcerpt(history: History, { message, older, newer }: Surroundings): History {
	const begun = { ...withMessages(history, [message]), excerpt: { ids: [message.id], reachesStart: false } };
	return withNewerExcerptPage(withOlderExcerptPage(begun, older), newer);
}

/** Leaves any excerpt, and shows at least the newest `count` messages. */
export function showing(history: History, count: number): History {
	return { ...history, excerpt: null, hiddenCount: Math.min(history.hiddenCount, Math.max(0, history.latest.ids.length - count)) };
}

function cutTo(history: History, latest: Run, shownCount: number): History {
	const { shelves } = withMessages(EMPTY_HISTORY, messagesIn(history, latest.ids));
	return { ...history, shelves, latest, excerpt: null, hiddenCount: Math.max(0, latest.ids.length - shownCount) };
}

export const shownCountOf = ({ latest, hiddenCount }: History) => latest.ids.length - hiddenCount;

/** The part that the device keeps between visits, which opens on one page. */
export function cachedPartOf(history: History): History {
	const { ids, reachesStart } = history.latest;
	return cutTo(
		history,
		{ ids: ids.slice(0, LIMITS.cachedMessages), reachesStart: reachesStart && ids.length <= LIMITS.cachedMessages },
		LIMITS.messagePage
	);
}

export function withoutMessagesBefore(history: History, time: number): History {
	const isKept = ({ createdAt }: Message) => createdAt >= time;
	if (Object.values(history.shelves).every((shelf) => Object.values(shelf).every(isKept))) return history;
	const { latest } = history;
	const ids = idsOf(messagesIn(history, latest.ids).filter(isKept));
	return cutTo(history, { ids, reachesStart: latest.reachesStart || ids.length < latest.ids.length }, shownCountOf(history));
}
