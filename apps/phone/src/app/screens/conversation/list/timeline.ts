import { MINUTE_MS } from '@bim/domain';
import type { Message } from '@bim/state';
import moment from 'moment';

const GROUP_GAP_MS = 2 * MINUTE_MS;

/** A message's entry has the message's id as its key. */
export type TimelineEntry = { key: string } & ({ kind: 'lead' | 'follow' | 'notice' | 'start' | 'unread' } | { kind: 'day'; at: number });

export const UNREAD_DIVIDER: TimelineEntry = { key: 'unread', kind: 'unread' };
const START: TimelineEntry = { key: 'start', kind: 'start' };

interface Window {
	/** Oldest first. */
	messages: Message[];
	hasOlder: boolean;
	isRoom: boolean;
	firstUnreadId: string | null | undefined;
}

function continues(previous: Message | undefined, message: Message): boolean {
	return previous?.senderId === message.senderId && message.createdAt - previous.createdAt < GROUP_GAP_MS && !message.body?.replyToId;
}

/**
 * Gives a function that lays messages out with their groups and dividers. It hands back the same entry objects each time, so the list
 * draws only what is new. A row that once led a group keeps its name line, or a page of older messages would shorten it under the reader.
 */
export function createTimeline(): (window: Window) => TimelineEntry[] {
	const known = new Map<string, TimelineEntry>();

	function keep(entry: TimelineEntry): TimelineEntry {
		const before = known.get(entry.key);
		if (before && (before.kind === entry.kind || (before.kind === 'lead' && entry.kind === 'follow'))) return before;
		known.set(entry.key, entry);
		return entry;
	}

	return ({ messages, hasOlder, isRoom, firstUnreadId }) => {
		const entries = hasOlder ? [] : [START];
		let previous: Message | undefined;
		let dayEnd = -Infinity;

		for (const message of messages) {
			if (message.createdAt > dayEnd) {
				dayEnd = moment(message.createdAt).endOf('day').valueOf();
				// The list holds its place by its first visible entry, so none may stand where older messages would push it up.
				if (entries.length > 0) entries.push(keep({ key: `day:${dayEnd}`, kind: 'day', at: dayEnd }));
				previous = undefined;
			}
			if (message.id === firstUnreadId) {
				entries.push(UNREAD_DIVIDER);
				previous = undefined;
			}
			const isNotice = isRoom && message.kind === 'system';
			entries.push(keep({ key: message.id, kind: isNotice ? 'notice' : continues(previous, message) ? 'follow' : 'lead' }));
			previous = isNotice ? undefined : message;
		}
		return entries;
	};
}
