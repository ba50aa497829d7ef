import { blobAsMediaFile } from '@bim/client';
import { LIMITS } from '@bim/domain';
import { cancelMessage, keepMedia, retryMessage, selectConversation, selectMessage, selectUploadProgress, sendMessage } from '@bim/state';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { openMedia } from '../../../libs/state/src/media/opening';
import { downloadFile, samplePhoto, sampleVideo, sampleVoice, sendFile } from '../../support/media';
import { openMessenger } from '../../support/messenger';
import { addColleague, newOrganisation } from '../../support/people';
import { isStored } from './stored-media';

let org, admin, ben, conversationId;

beforeAll(async () => {
	({ org, admin } = await newOrganisation());
	ben = await addColleague(admin);
	({ id: conversationId } = await admin.call('room.create', { name: 'Site visit', memberIds: [ben.memberId] }));
});

afterEach(() => vi.restoreAllMocks());

async function openRoom() {
	const phone = await openMessenger(ben);
	await phone.open(conversationId);
	return phone;
}

const keep = (phone, { kind, mime, bytes }) => phone.dispatch(keepMedia(kind, blobAsMediaFile(new Blob([bytes])), mime));
const selectStatus = (state, id) => selectMessage(state, conversationId, id)?.status;

async function queue(phone, sample) {
	const mediaId = await keep(phone, sample);
	return { mediaId, id: await phone.dispatch(sendMessage({ conversationId, kind: sample.kind, mediaId, ...sample.details })) };
}

/** Records the media requests, and lets `interfere` answer one in place of the server. */
function watchMediaRequests(interfere = () => undefined) {
	const realFetch = fetch;
	const parts = [];
	vi.spyOn(globalThis, 'fetch').mockImplementation((url, init) => {
		const [, part] = /\/media\/.+\/(\w+)$/.exec(String(url)) ?? [];
		if (part) parts.push(part);
		return (part && interfere(parts.length, init.signal)) ?? realFetch(url, init);
	});
	return parts;
}

const stallSecondPart = (count, signal) => (count === 2 ? new Promise((_resolve, reject) => signal.addEventListener('abort', reject)) : undefined);

test('a stalled upload holds up no text, and resumes after the app is killed', async () => {
	const phone = await openRoom();
	const parts = watchMediaRequests(stallSecondPart);
	const video = sampleVideo(LIMITS.mediaPartBytes + 1);
	const { id, mediaId } = await queue(phone, video);
	const neverQueuedId = await keep(phone, sampleVoice());

	await phone.sees(selectUploadProgress, mediaId).toBe(0.5);
	const textId = await phone.dispatch(sendMessage({ conversationId, kind: 'text', text: 'Video follows' }));
	await phone.sees(selectStatus, textId).toBe('sent');
	expect(phone.select(selectStatus, id)).toBe('sending');

	await phone.crashAndRestart();
	await phone.open(conversationId);
	await phone.sees(selectStatus, id).toBe('sent');
	expect(parts).toEqual(['0', '1', '1']);
	expect(video.bytes.equals(await downloadFile(admin, mediaId))).toBe(true);
	expect((await phone.platform.media.names()).join()).not.toContain(neverQueuedId);
});

test('a cancelled upload leaves nothing on the device or the server', async () => {
	const phone = await openRoom();
	watchMediaRequests(stallSecondPart);
	const { id, mediaId } = await queue(phone, sampleVideo(LIMITS.mediaPartBytes + 1));
	await phone.sees(selectUploadProgress, mediaId).toBe(0.5);

	phone.dispatch(cancelMessage(id));
	await expect.poll(async () => [phone.platform.media.sealed.size, await isStored(org, mediaId)]).toEqual([0, false]);
});

test('an upload that keeps failing ends as a failed message, which a retry sends', async () => {
	const phone = await openRoom();
	watchMediaRequests((count) => (count <= LIMITS.sendAttempts ? Promise.reject(new TypeError('No route')) : undefined));
	const { id } = await queue(phone, sampleVoice());
	await phone.sees(selectStatus, id).toBe('failed');

	phone.dispatch(retryMessage(id));
	await phone.sees(selectStatus, id).toBe('sent');
});

test('a download is fetched once, and goes with its message, its room or the sign-in', async () => {
	const [first, second] = [await sendFile(admin, conversationId, await samplePhoto()), await sendFile(admin, conversationId, await samplePhoto())];
	const [phone, tablet] = [await openRoom(), await openRoom()];
	const parts = watchMediaRequests();
	const look = (device, { mediaId }) => device.dispatch(openMedia(mediaId, 'thumbnail'));
	const heldBy = ({ platform: { media } }) => ({ open: media.openUrls.size, hasSealed: media.sealed.size > 0 });

	await Promise.all([look(phone, first), look(phone, first), look(phone, second)]);
	await phone.restart();
	await phone.open(conversationId);
	await Promise.all([look(phone, first), look(phone, second)]);
	expect(parts).toEqual(['thumbnail', 'thumbnail']);

	await look(tablet, first);
	await tablet.session.signOut();
	expect(heldBy(tablet)).toEqual({ open: 0, hasSealed: false });

	await admin.call('message.delete', { conversationId, messageId: first.id });
	await expect.poll(() => heldBy(phone)).toEqual({ open: 1, hasSealed: true });
	await admin.call('room.removeMember', { conversationId, memberId: ben.memberId });
	await phone.sees(selectConversation, conversationId).toBeUndefined();
	await expect.poll(() => heldBy(phone)).toEqual({ open: 0, hasSealed: false });
});
