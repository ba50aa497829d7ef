import type { CheckedInput } from '../actions/table';
import type { MessageBody } from '../documents/message';
import { unreachable } from '../unreachable';

/** What a send says, without the fields that mean nothing for its kind. */
export function bodyOfSend(send: CheckedInput<'message.send'>): MessageBody {
	const { kind, text, mentions, lat, lng, mediaId, durationSec, width, height, replyToId } = send;
	const common = { text, mentions, replyToId };
	switch (kind) {
		case 'text':
			return common;
		case 'voice':
			return { ...common, mediaId, durationSec };
		case 'image':
			return { ...common, mediaId, width, height };
		case 'video':
			return { ...common, mediaId, durationSec, width, height };
		case 'location':
			return { ...common, lat, lng };
		default:
			return unreachable(kind);
	}
}

/** A forward keeps the content, and drops what only made sense where the original stands. */
export const forwardedBody = (original: MessageBody): MessageBody => ({
	...original,
	mentions: undefined,
	replyToId: undefined,
	senderName: undefined,
	forwarded: true
});
