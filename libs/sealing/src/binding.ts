import type { MessageKind } from '@bim/domain';

/** The place that a sealed value belongs to. It is authenticated with the value, which therefore opens nowhere else. */
export type Binding = readonly [purpose: string, ...place: (string | number)[]];

export interface MessagePlace {
	orgId: string;
	conversationId: string;
	messageId: string;
	senderId: string;
	kind: MessageKind;
}

export type MessageField = 'body' | 'preview' | `reaction:${string}`;

export function messageBinding({ orgId, conversationId, messageId, senderId, kind }: MessagePlace, field: MessageField): Binding {
	return ['message', orgId, conversationId, messageId, senderId, kind, field];
}
