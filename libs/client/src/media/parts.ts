import { partCount, partSpan } from '@bim/domain';
import { AbortError, range } from 'es-toolkit';
import type { MediaFile, Transfer } from './media-store';

/** Hands over a file's parts in order, one at a time, from `firstPart` on. */
export async function forEachPart(
	file: MediaFile,
	take: (bytes: Uint8Array, part: number) => unknown,
	{ signal, onProgress, firstPart = 0 }: Transfer & { firstPart?: number } = {}
): Promise<void> {
	const count = partCount(file.size);
	onProgress?.(firstPart / count);
	for (const part of range(firstPart, count)) {
		const bytes = await file.readPart(part);
		if (signal?.aborted) throw new AbortError();
		await take(bytes, part);
		onProgress?.((part + 1) / count);
	}
}

/** For browsers and Node. A phone's `Blob` cannot be read in slices. */
export function blobAsMediaFile(blob: Blob): MediaFile {
	return {
		size: blob.size,
		async readPart(part) {
			const [start, length] = partSpan(blob.size, part);
			return new Uint8Array(await blob.slice(start, start + length).arrayBuffer());
		}
	};
}
