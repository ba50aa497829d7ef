import { disconnect, saveMood, updateMarks } from '@bim/client';
import type { BackendConfig } from '@bim/domain';
import { wallClock } from '@bim/domain';
import { isEmulated } from '@bim/server';
import { randomUUID } from 'node:crypto';
import type { Cast } from './cast';
import { gatherCast } from './cast';
import { EVERYONE, MOODS, STAFF } from './company';
import type { Line, Script } from './conversations';
import { CONVERSATIONS } from './conversations';
import { uploadPicture } from './picture';

async function contentOf(cast: Cast, conversationId: string, { from, text, place, picture }: Line) {
	if (picture) return uploadPicture(cast[from], conversationId);
	if (place) return { kind: 'location', ...place } as const;

	const everyone = EVERYONE.map((person) => ({ memberId: cast[person].identity.memberId, name: STAFF[person].displayName }));
	return { kind: 'text', text, mentions: everyone.filter(({ name }) => text?.includes(`@${name}`)) } as const;
}

async function say(cast: Cast, conversationId: string, line: Line, replyToId?: string): Promise<string> {
	const { from, reactions = {}, pinned } = line;
	const content = await contentOf(cast, conversationId, line);
	const { id: messageId, createdAt } = await cast[from].call('message.send', { id: randomUUID(), conversationId, replyToId, ...content });
	await updateMarks(cast[from], conversationId, (marks) => ({ ...marks, lastReadAt: createdAt }), { withReceipt: true });

	for (const [emoji, people] of Object.entries(reactions)) {
		for (const person of people) await cast[person].call('message.react', { conversationId, messageId, emoji, on: true });
	}
	if (pinned) await cast[from].call('message.pin', { conversationId, messageId, pinned });
	return messageId;
}

async function play(cast: Cast, { name, description, members: [opener, ...others], lines }: Script): Promise<void> {
	const { call } = cast[opener];
	const memberIds = others.map((person) => cast[person].identity.memberId);
	const { id } = await (name ? call('room.create', { name, description, memberIds }) : call('direct.open', { memberId: memberIds[0] ?? '' }));

	const sentIds: string[] = [];
	for (const line of lines) sentIds.push(await say(cast, id, line, sentIds[line.replyTo ?? -1]));
}

/** Makes the demo organisation through the same actions that people use. Its password is public, so it refuses a real project. */
export async function createDemo({ emulators, ...backend }: BackendConfig): Promise<void> {
	if (!emulators || !isEmulated()) throw new Error('The demo organisation can be made only in the emulators.');

	const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
	const cast = await gatherCast({ ...backend, emulators }, timeZone);
	for (const script of CONVERSATIONS) await play(cast, script);
	for (const [person, score] of MOODS) await saveMood(cast[person], wallClock(Date.now(), timeZone).date, score);

	await Promise.all(Object.values(cast).map(({ connection }) => disconnect(connection)));
}
