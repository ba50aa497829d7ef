import type { Announcement, PushSender } from '@bim/domain';
import { LIMITS, pushFor, toLoaded } from '@bim/domain';
import { isEqual, without } from 'es-toolkit';
import pMap from 'p-map';
import type { MessageCreated } from '../core/subject';
import { openMessage } from '../messages/seal-message';
import { shorten } from '../messages/shorten';
import { PUSH_DEADLINE_MS, withdrawPushes } from './inbox';
import { reachableRecipients } from './recipients';
import { pruneTokens } from './tokens';

const SENDS_AT_ONCE = 50;

/** The message as it stands now: by the time its trigger runs, it may have been edited or deleted. */
async function readAnnouncement(
	{ org, organisation, conversation, message: { id, senderId } }: MessageCreated,
	kind: Announcement['kind']
): Promise<Announcement | null> {
	const [current, sender] = await Promise.all([org.messages(conversation.id).doc(id).get(), org.members.doc(senderId).get()]);
	const stored = current.data();
	const body = stored && (await openMessage(org, toLoaded(id, stored)));
	if (!body) return null;

	return {
		organisation,
		roomName: conversation.name,
		senderId,
		senderName: body.senderName ?? sender.data()?.displayName ?? organisation.name,
		kind,
		preview: shorten(body.text ?? '', LIMITS.previewLength),
		mentionedIds: body.mentions?.map(({ memberId }) => memberId) ?? []
	};
}

export async function pushMessage(gateway: PushSender, event: MessageCreated): Promise<void> {
	const { org, conversation, message } = event;
	const now = Date.now();
	if (message.kind === 'system' || now - message.createdAt > PUSH_DEADLINE_MS) return;

	const recipients = await reachableRecipients(org, conversation.id, without(conversation.memberIds, message.senderId), now);
	const announcement = recipients.length > 0 && (await readAnnouncement(event, message.kind));
	if (!announcement) return;

	const source = { orgId: org.id, conversationId: conversation.id, messageId: message.id };
	const pushes = recipients.flatMap(({ tokens, ...recipient }) => {
		const alert = pushFor(announcement, recipient, now);
		return alert ? [{ ...alert, tokens, memberId: recipient.memberId }] : [];
	});
	await pMap(
		pushes,
		async ({ memberId, title, body, silent, tokens }) => {
			const { invalidTokens } = await gateway.send(memberId, title, body, silent, { ...source, tokens });
			if (invalidTokens.length > 0) await pruneTokens(org, memberId, invalidTokens);
		},
		{ concurrency: SENDS_AT_ONCE, stopOnError: false }
	);

	// An edit or deletion during the sends could not withdraw the entries that were not yet there.
	if (pushes.length > 0 && !isEqual(await readAnnouncement(event, message.kind), announcement))
		await withdrawPushes(org, conversation.id, message.id);
}
