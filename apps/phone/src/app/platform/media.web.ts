import { forEachPart } from '@bim/client';
import type { MediaPlatform } from '@bim/state';
import { clear, createStore, del, get, keys, set } from 'idb-keyval';

const sealed = createStore('bim-media', 'parts');
const openUrls = new Set<string>();

function close(url: string) {
	URL.revokeObjectURL(url);
	openUrls.delete(url);
}

const closeAll = () => openUrls.forEach(close);

export const media: MediaPlatform['media'] = {
	read: (name) => get<Uint8Array>(name, sealed),
	write: (name, bytes) => set(name, bytes, sealed),
	remove: (name) => del(name, sealed),
	names: () => keys<string>(sealed),
	async open(_name, file, mime) {
		const parts: Blob[] = [];
		await forEachPart(file, (bytes) => parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
		const url = URL.createObjectURL(new Blob(parts, { type: mime }));
		openUrls.add(url);
		return url;
	},
	close,
	closeAll,
	async wipe() {
		closeAll();
		await clear(sealed);
	}
};
