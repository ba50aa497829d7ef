import * as z from 'zod';
import { SENDABLE_KINDS } from '../documents/message';
import { displayNameField, idField, messageIdField, millisField, textUpTo } from '../fields';
import { LIMITS } from '../limits';
import { created, defineActions, nothing } from './define';

export const messageTextField = textUpTo('A message', LIMITS.messageLength).regex(/\S/, 'A message cannot be empty.');

const mentionsField = z.array(z.object({ memberId: idField, name: displayNameField })).max(LIMITS.mentions);
const pixelsField = z.int().positive().max(100_000);
const oneMessage = z.object({ conversationId: idField, messageId: messageIdField });

/** Firebase's SDKs send a field that is undefined as null. */
const omittable = <Value>(field: z.ZodType<Value, Value>) =>
	field
		.nullable()
		.transform((value) => value ?? undefined)
		.optional();

const NEEDED_BY_KIND = { text: ['text'], voice: ['mediaId'], image: ['mediaId'], video: ['mediaId'], location: ['lat', 'lng'] } as const;

const sendInput = z
	.object({
		id: messageIdField,
		conversationId: idField,
		kind: z.enum(SENDABLE_KINDS),
		text: omittable(messageTextField),
		mentions: mentionsField.optional(),
		lat: omittable(z.number().min(-90).max(90)),
		lng: omittable(z.number().min(-180).max(180)),
		mediaId: omittable(idField),
		durationSec: omittable(z.int().nonnegative()),
		width: pixelsField.optional(),
		height: pixelsField.optional(),
		replyToId: messageIdField.optional()
	})
	.superRefine((message, context) => {
		for (const field of NEEDED_BY_KIND[message.kind]) {
			if (message[field] === undefined) context.addIssue({ code: 'custom', path: [field], message: `This kind of message needs ${field}.` });
		}
		if (message.kind === 'voice' && (message.durationSec ?? 0) > LIMITS.voiceSeconds) {
			context.addIssue({ code: 'custom', path: ['durationSec'], message: 'A voice message can last at most 5 minutes.' });
		}
	});
const sent = z.object({ id: messageIdField, createdAt: millisField });

export const messageActions = defineActions({
	'direct.open': {
		summary: 'Gives your direct conversation with a colleague, creating it when there is none.',
		access: 'member',
		input: z.object({ memberId: idField }),
		output: created
	},
	'conversation.keys': {
		summary: 'Gives the keys of your conversations in base64, by conversation id and key version. Other ids are left out.',
		access: 'member',
		reads: true,
		input: z.object({ conversationIds: z.array(idField).min(1).max(LIMITS.keysPerCall) }),
		output: z.object({ keys: z.record(z.string(), z.record(z.string(), z.string())) })
	},
	'message.send': {
		summary: 'Seals and stores a message. Sending the same id again gives the first answer and stores nothing.',
		access: 'participant',
		input: sendInput,
		output: sent
	},
	'message.forward': {
		summary: 'Copies a message, with its media, into another of your conversations under a new id.',
		access: 'participant',
		input: z.object({ id: messageIdField, conversationId: idField, from: oneMessage }),
		output: sent
	},
	'message.edit': {
		summary: 'Replaces the text of your own message.',
		access: 'owner',
		input: oneMessage.extend({ text: messageTextField, mentions: mentionsField.optional() }),
		output: nothing
	},
	'message.delete': { summary: 'Deletes your own message and its media, leaving a marker.', access: 'owner', input: oneMessage, output: nothing },
	'message.cancel': {
		summary: 'Takes back a send whose outcome you do not know: the message is deleted if it arrived, and refused if it arrives later.',
		access: 'participant',
		input: oneMessage,
		output: nothing
	},
	'message.react': {
		summary: 'Adds or takes back your reaction.',
		access: 'participant',
		input: oneMessage.extend({ emoji: z.emoji('A reaction must be an emoji.').max(32), on: z.boolean() }),
		output: nothing
	},
	'message.pin': {
		summary: 'Pins or unpins a message for everyone in the conversation.',
		access: 'participant',
		input: oneMessage.extend({ pinned: z.boolean() }),
		output: nothing
	}
});
