import { functionsUrl, LIMITS, localPushToken } from '@bim/domain';
import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { backend } from './backend';
import { downloadFile, samplePhoto, sampleVideo, sampleVoice, sendFile, uploadFile } from './media';
import { addColleague, newOrganisation, sendText } from './people';

const TEXT_KINDS = ['text', 'beforeEdit', 'edit', 'reply', 'deleted', 'forwarded', 'preview', 'post', 'webhookPath'];

export const uniqueText = (kind) => `${kind}${randomBytes(10).toString('hex')}`;

async function sendTexts(ada, ben, { directId, roomId }, content) {
	const inDirect = ({ id }) => ({ conversationId: directId, messageId: id });
	const first = await sendText(ada, directId, content.text);
	await sendText(ben, directId, content.reply, { replyToId: first.id });
	await ben.call('message.react', { ...inDirect(first), emoji: content.reaction, on: true });
	await ben.call('message.pin', { ...inDirect(first), pinned: true });
	await ada.call('message.edit', { ...inDirect(await sendText(ada, directId, content.beforeEdit)), text: content.edit });
	await ada.call('message.delete', inDirect(await sendText(ada, directId, content.deleted)));
	await ada.call('message.forward', { id: randomUUID(), conversationId: roomId, from: inDirect(await sendText(ada, directId, content.forwarded)) });
	await ada.call('message.send', {
		id: randomUUID(),
		conversationId: roomId,
		kind: 'location',
		lat: Number(content.lat),
		lng: Number(content.lng)
	});
	await sendText(ada, directId, content.preview);
}

async function sendFiles(ada, roomId, videoBytes) {
	const photo = await samplePhoto({ width: 90, height: 120 });
	const avatar = await uploadFile(ada, undefined, { ...photo, kind: 'avatar' });
	await ada.call('profile.setAvatar', { mediaId: avatar });

	const mediaIds = { avatar };
	for (const sample of [photo, sampleVoice(1), sampleVideo(videoBytes)]) mediaIds[sample.kind] = (await sendFile(ada, roomId, sample)).mediaId;
	return mediaIds;
}

/**
 * An organisation that holds every kind of content that the server seals. `content` has a unique value for each kind.
 * The canary, rotation, backup and stored-data tests all start here, so a feature that stores content adds it here.
 */
export async function fullOrganisation(webhookUrl, { videoBytes = LIMITS.mediaPartBytes / 4 + 1 } = {}) {
	const { org, admin: ada } = await newOrganisation();
	const ben = await addColleague(ada, 'Ben Ito', { departmentName: 'Design' });
	const { id: directId } = await ada.call('direct.open', { memberId: ben.memberId });
	const { id: roomId } = await ada.call('room.create', { name: 'Launch', memberIds: [ben.memberId] });
	const content = {
		...Object.fromEntries(TEXT_KINDS.map((kind) => [kind, uniqueText(kind)])),
		reaction: '🧑🏽‍🚀',
		lat: `51.${randomInt(1e8, 1e9)}1`,
		lng: `7.${randomInt(1e8, 1e9)}1`
	};

	await ben.call('push.register', { token: localPushToken(ben.deviceId) });
	await ada.call('hold.place', { memberId: ben.memberId, reason: 'Inquiry' });
	content.webhookSecret = (await ada.call('webhook.set', { url: `${webhookUrl}/${content.webhookPath}` })).secret;
	content.apiKey = (await ada.call('key.create', { label: 'Builds' })).key;

	await sendTexts(ada, ben, { directId, roomId }, content);
	const mediaIds = await sendFiles(ada, roomId, videoBytes);
	for (const [kind, mediaId] of Object.entries(mediaIds)) content[kind] = await downloadFile(ben, mediaId);
	content.thumbnail = await downloadFile(ben, mediaIds.image, 'thumbnail');

	const headers = { Authorization: `Bearer ${content.apiKey}` };
	await fetch(`${functionsUrl(backend)}/post/${roomId}`, { method: 'POST', headers, body: JSON.stringify({ text: content.post }) });
	const { preview } = (await org.conversations.doc(roomId).get()).data();
	while ((await org.collection('inbox').where('messageId', '==', preview.messageId).get()).empty) await delay(100);

	return { org, ada, ben, directId, roomId, mediaIds, content };
}
