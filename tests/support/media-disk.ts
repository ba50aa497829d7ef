import { forEachPart } from '@bim/client';

/** The `media` part of a device's platform, in memory. `sealed` is what it has stored, and an opened file can be fetched. */
export function memoryMediaDisk(sealed = new Map()) {
	const openUrls = new Set<string>();
	const close = (url) => {
		URL.revokeObjectURL(url);
		openUrls.delete(url);
	};
	const closeAll = () => openUrls.forEach(close);

	return {
		sealed,
		openUrls,
		read: async (name) => sealed.get(name),
		write: async (name, bytes) => void sealed.set(name, bytes),
		remove: async (name) => void sealed.delete(name),
		names: async () => [...sealed.keys()],
		async open(_name, file, mime) {
			const parts = [];
			await forEachPart(file, (bytes) => parts.push(bytes));
			const url = URL.createObjectURL(new Blob(parts, { type: mime }));
			openUrls.add(url);
			return url;
		},
		close,
		closeAll,
		async wipe() {
			closeAll();
			sealed.clear();
		}
	};
}
