import type { InboxEntryDoc, Loaded, PushReceiver, PushText } from '@bim/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';
import type { Call } from '../api';
import type { DeviceLink } from '../database';
import { loadedFrom, orgCollection } from '../database';
import { watchQuery } from '../listen';

const NEWEST_ENTRIES = 20;

/** Null when the entry cannot be opened, as after leaving its room. */
type OpenEntry = (entry: Loaded<InboxEntryDoc>) => Promise<PushText | null>;

/** The app's end of the local gateway: it listens to the member's sealed inbox for as long as the app runs. */
export const localPushReceiver = (link: DeviceLink & { call: Call }, open: OpenEntry): PushReceiver => ({
	register: async (token) => void (await link.call('push.register', { token })),

	onReceive(listener) {
		// An older entry comes back into the results when a newer one is withdrawn.
		const received = new Set<string>();

		async function receive(entry: Loaded<InboxEntryDoc>) {
			const { conversationId, messageId, silent, createdAt: sentAt } = entry;
			received.add(entry.id);
			const text = await open(entry);
			if (text && !link.signal.aborted) listener({ ...text, conversationId, messageId, silent, sentAt });
		}

		const mine = where('memberId', '==', link.identity.memberId);
		return watchQuery(query(orgCollection(link, 'inbox'), mine, orderBy('createdAt', 'desc'), limit(NEWEST_ENTRIES)), ({ docs }) => {
			for (const entry of docs.filter(({ id }) => !received.has(id)).reverse()) void receive(loadedFrom<InboxEntryDoc>(entry));
		});
	}
});
