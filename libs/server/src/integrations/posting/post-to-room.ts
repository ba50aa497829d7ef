import { idField, integrationSenderId, messageTextField, Refusal } from '@bim/domain';
import { randomUUID } from 'node:crypto';
import { firestore } from '../../core/firebase';
import type { Allowance } from '../../core/rate-limit';
import { spendAllowance } from '../../core/rate-limit';
import { stageMessage } from '../../messages/stage-message';
import { admitApiKey } from '../api-keys';
import { textOfSlackPayload } from './slack-payload';

/** Slack's answers to an incoming webhook, which existing tools compare word for word. */
export const POST_STATUS = {
	ok: 200,
	invalid_payload: 400,
	no_text: 400,
	msg_too_long: 400,
	action_prohibited: 403,
	channel_not_found: 404,
	channel_is_archived: 410,
	rate_limited: 429
} as const;

const POST_ALLOWANCE: Allowance = { name: 'posts', perMinute: 60 };
const LARGEST_BODY_BYTES = 256 * 1024;

/** Posts an outside tool's text into a room, sealed like any message, under its key's label. */
export async function postToRoom(key: string, roomId: string, body: Uint8Array): Promise<keyof typeof POST_STATUS> {
	const admitted = await admitApiKey(key);
	if (!admitted) return 'action_prohibited';
	const { org, apiKey } = admitted;
	try {
		await spendAllowance(org, apiKey.id, POST_ALLOWANCE);
	} catch (error) {
		if (error instanceof Refusal) return 'rate_limited';
		throw error;
	}

	if (body.length > LARGEST_BODY_BYTES) return 'msg_too_long';
	const text = textOfSlackPayload(new TextDecoder().decode(body));
	if (text === null) return 'invalid_payload';
	if (text === '') return 'no_text';
	if (!messageTextField.safeParse(text).success) return 'msg_too_long';

	const room = idField.safeParse(roomId).success ? (await org.conversations.doc(roomId).get()).data() : undefined;
	if (room?.type !== 'room') return 'channel_not_found';
	if (room.archived) return 'channel_is_archived';

	const batch = firestore().batch();
	const heading = { id: randomUUID(), conversationId: roomId, senderId: integrationSenderId(apiKey.id) };
	await stageMessage(batch, org, { ...heading, kind: 'text', body: { text, senderName: apiKey.label } }, room.memberIds.length);
	await batch.commit();
	return 'ok';
}
