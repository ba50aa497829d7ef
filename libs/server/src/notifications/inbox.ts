import type { InboxEntryDoc } from '@bim/domain';
import { MINUTE_MS } from '@bim/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { deleteSome } from '../core/delete-some';
import type { Org } from '../core/org';

/** An older message is no longer news, however often its trigger is retried. */
export const PUSH_DEADLINE_MS = 10 * MINUTE_MS;

/** Longer than the deadline, since an entry is also what stops a repeated trigger from pushing twice. */
const ENTRY_LIFE_MS = PUSH_DEADLINE_MS + 5 * MINUTE_MS;

export const inboxOf = (org: Org) => org.collection<InboxEntryDoc>('inbox');

/** Removes the copies of a message's text, once it has been deleted or edited. */
export const withdrawPushes = (org: Org, conversationId: string, messageId: string) =>
	deleteSome(inboxOf(org).where('conversationId', '==', conversationId).where('messageId', '==', messageId));

export const sweepInbox = (org: Org) => deleteSome(inboxOf(org).where('createdAt', '<', Timestamp.fromMillis(Date.now() - ENTRY_LIFE_MS)));
