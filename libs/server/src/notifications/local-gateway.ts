import type { PushEnvelope, PushSender, PushSource, PushText } from '@bim/domain';
import { isLocalPushToken, pushBinding } from '@bim/domain';
import { sealJson } from '@bim/sealing';
import { partition } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { commitOnce } from '../core/commit-once';
import { firestore } from '../core/firebase';
import { Org } from '../core/org';
import { conversationKeys } from '../keys/keyring';
import { inboxOf } from './inbox';

const SENDS_RECORDED = 200;

interface Send extends PushSource {
	memberId: string;
	silent: boolean;
}

/** False when the entry is there already. */
async function leaveInInbox(org: Org, send: Send, text: PushText): Promise<boolean> {
	const sealed = await sealJson(await conversationKeys(org, send.conversationId), pushBinding(org.id, send), text);
	const ref = inboxOf(org).doc([send.messageId, send.conversationId, send.memberId].join('.'));
	return commitOnce(
		firestore()
			.batch()
			.create(ref, { ...send, sealed, createdAt: FieldValue.serverTimestamp() })
	);
}

/** Needs no vendor. Function instances share no memory with an app, so it reaches those that are running through Firestore. */
export class LocalPushGateway implements PushSender {
	/** This instance's latest sends, oldest first and without their text. */
	readonly sends: Send[] = [];

	async send(memberId: string, title: string, body: string, silent: boolean, { orgId, tokens, ...source }: PushEnvelope) {
		const [validTokens, invalidTokens] = partition(tokens, isLocalPushToken);
		const send = { ...source, memberId, silent };

		if (validTokens.length > 0 && (await leaveInInbox(new Org(orgId), send, { title, body }))) {
			this.sends.push(send);
			if (this.sends.length > SENDS_RECORDED) this.sends.shift();
		}
		return { invalidTokens };
	}
}
