import { forEachPart } from '@bim/client';
import { extensionOf } from '@bim/domain';
import type { MediaPlatform } from '@bim/state';
import { Directory, File, Paths } from 'expo-file-system';

const OPENED = 'opened-media';
/** Ours, and those in which the picker, the image manipulator and the recorders of iOS and Android leave clear files. */
const CLEAR_FOLDERS = [OPENED, 'ImagePicker', 'ImageManipulator', 'ExpoAudio', 'Audio'];

// Not in the cache folder, which the system may empty while a recording still waits there to be sent.
const sealedFolder = () => new Directory(Paths.document, 'sealed-media');
const sealedFile = (name: string) => new File(sealedFolder(), name);

function discard(entry: File | Directory) {
	if (entry.exists) entry.delete();
}

function emptied(file: File): File {
	file.create({ intermediates: true, overwrite: true });
	return file;
}

function closeAll() {
	for (const folder of CLEAR_FOLDERS) discard(new Directory(Paths.cache, folder));
}

export const media: MediaPlatform['media'] = {
	read: async (name) => (sealedFile(name).exists ? sealedFile(name).bytes() : undefined),
	write: async (name, bytes) => emptied(sealedFile(name)).write(bytes),
	remove: async (name) => discard(sealedFile(name)),
	async names() {
		const folder = sealedFolder();
		return folder.exists ? folder.list().map(({ name }) => name) : [];
	},
	async open(name, file, mime) {
		// The players of iOS tell a file's format by its extension.
		const copy = emptied(new File(Paths.cache, OPENED, `${name}.${extensionOf(mime)}`));
		await forEachPart(file, (bytes) => copy.write(bytes, { append: true }));
		return copy.uri;
	},
	close: (url) => discard(new File(url)),
	closeAll,
	async wipe() {
		closeAll();
		discard(sealedFolder());
	}
};
