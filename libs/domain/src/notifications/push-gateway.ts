export interface PushAlert {
	title: string;
	body: string;
	silent: boolean;
}

/** The message that a push announces. A tap opens its conversation. */
export interface PushSource {
	conversationId: string;
	messageId: string;
}

export interface PushEnvelope extends PushSource {
	orgId: string;
	/** Those of the member's signed-in devices. */
	tokens: string[];
}

export interface ReceivedPush extends PushAlert, PushSource {
	sentAt: number;
}

/** Carries pushes from the server to devices. The server holds the sending end, and the app the receiving one. */
interface PushGateway {
	register(token: string): Promise<void>;
	/** Triggers can repeat, so a second send for the same member and message must not alert again. */
	send(memberId: string, title: string, body: string, silent: boolean, envelope: PushEnvelope): Promise<{ invalidTokens: string[] }>;
	onReceive(listener: (push: ReceivedPush) => void): () => void;
}

export type PushSender = Pick<PushGateway, 'send'>;
export type PushReceiver = Pick<PushGateway, 'register' | 'onReceive'>;
