import { DeviceMediaStore } from '@bim/client';
import { LIMITS } from '@bim/domain';
import { randomBytes } from 'node:crypto';
import { files } from '../../testing/file-system';
import { media } from './media';
import { capturedFile } from './media-file';

jest.mock('expo-file-system', () => jest.requireActual('../../testing/file-system'));

const reverse = async (bytes) => bytes.toReversed();

test('a file waits outside the cache, opens under its extension, and every clear copy goes at a start and the rest at a sign-out', async () => {
	const video = randomBytes(LIMITS.mediaPartBytes + 10);
	files.set('cache/ImagePicker/clip.mov', video).set('cache/fonts/icons.ttf', new Uint8Array(1));
	const store = new DeviceMediaStore(media, async () => ({ encrypt: reverse, decrypt: reverse }));

	await store.upload(await capturedFile('cache/ImagePicker/clip.mov', 'video/quicktime'), 'video/quicktime', { id: 'clip' });
	const url = await store.url('clip');
	expect(url).toBe('cache/opened-media/clip.mov');
	expect(video.equals(files.get(url))).toBe(true);

	media.closeAll();
	expect([...files.keys()]).toEqual(['cache/fonts/icons.ttf', ...['0', '1', 'label'].map((piece) => `document/sealed-media/clip.${piece}`)]);
	await media.wipe();
	expect([...files.keys()]).toEqual(['cache/fonts/icons.ttf']);
	expect(await store.ids()).toEqual([]);
});
