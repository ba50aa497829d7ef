import type { Sealed, StoredTime } from '../documents/stored';
import type { PushAlert, PushSource } from './push-gateway';

interface InboxPlace extends PushSource {
	memberId: string;
}

export type PushText = Pick<PushAlert, 'title' | 'body'>;

/** `inbox/{entryId}`: how the local gateway reaches a member's running apps. */
export interface InboxEntryDoc extends InboxPlace {
	/** A `PushText`, sealed under the conversation's key. */
	sealed: Sealed;
	silent: boolean;
	createdAt: StoredTime;
}

export const pushBinding = (orgId: string, { conversationId, messageId, memberId }: InboxPlace) =>
	['push', orgId, conversationId, messageId, memberId] as const;

const LOCAL_TOKEN_PREFIX = 'local:';

export const localPushToken = (deviceId: string) => LOCAL_TOKEN_PREFIX + deviceId;
export const isLocalPushToken = (token: string) => token.startsWith(LOCAL_TOKEN_PREFIX);
