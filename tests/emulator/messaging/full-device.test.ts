import { blobAsMediaFile } from '@bim/client';
import { LIMITS } from '@bim/domain';
import { cancelMessage, draftChanged, keepMedia, selectDraft, selectStorageFailed, selectUnsentCount } from '@bim/state';
import { beforeAll, expect, it, vi } from 'vitest';
import { sampleVideo } from '../../support/media';
import { openMessenger, selectTexts } from '../../support/messenger';
import { newOrganisation, sendText } from '../../support/people';
import { emptyRoom, write } from './scenes';

let org, ada;
beforeAll(async () => void ({ org, admin: ada } = await newOrganisation()));

async function phoneInARoom() {
	const id = await emptyRoom(org, [ada]);
	const phone = await openMessenger(ada);
	await phone.open(id);
	return { id, phone };
}

function setFull({ platform }, isFull) {
	for (const storage of [platform.settingsStorage, platform.cacheStorage]) storage.isFull = isFull;
}

it('saves the outbox, the drafts and the history once there is room again, and then ends the warning', async () => {
	const { id, phone } = await phoneInARoom();
	setFull(phone, true);
	await sendText(ada, id, 'from the laptop');
	await phone.sees(selectTexts, id).toEqual(['from the laptop']);
	phone.dispatch(draftChanged({ conversationId: id, text: 'about Friday' }));
	phone.platform.foreground.set(false);
	await phone.goOffline();
	await write(phone, id, 'in a tunnel');
	expect(phone.select(selectStorageFailed)).toBe(true);

	setFull(phone, false);
	await phone.sees(selectStorageFailed).toBe(false);
	await phone.crashAndRestart();
	await phone.open(id);
	expect(phone.select(selectTexts, id)).toEqual(['from the laptop', 'in a tunnel']);
	expect(phone.select(selectDraft, id)).toEqual({ text: 'about Friday' });
});

it('does not bring back a message that was cancelled on a full device', async () => {
	const { id, phone } = await phoneInARoom();
	await phone.goOffline();
	const regretted = await write(phone, id, 'regretted');
	await write(phone, id, 'kept');
	setFull(phone, true);
	phone.dispatch(cancelMessage(regretted));

	await phone.restart();
	await phone.sees(selectUnsentCount).toBe(1);
});

it('sends what an earlier run left even when the first read of it fails', async () => {
	const { id, phone } = await phoneInARoom();
	await phone.goOffline();
	await write(phone, id, 'left over');
	vi.spyOn(phone.platform.settingsStorage, 'getAllKeys').mockRejectedValueOnce(new Error('The disk is busy.'));

	await phone.crashAndRestart();
	await phone.sees(selectUnsentCount).toBe(1);
});

it('refuses a file that does not fit, and gives back the room that it took', async () => {
	const { phone } = await phoneInARoom();
	const { media } = phone.platform;
	const { write: writePart } = media;
	vi.spyOn(media, 'write').mockImplementationOnce(writePart).mockRejectedValue(new Error());
	const { kind, mime, bytes } = sampleVideo(LIMITS.mediaPartBytes + 1);

	await expect(phone.dispatch(keepMedia(kind, blobAsMediaFile(new Blob([bytes])), mime))).rejects.toThrow('no room for the file');
	expect(media.sealed.size).toBe(0);
});
