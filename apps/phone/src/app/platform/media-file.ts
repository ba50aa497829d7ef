import { partSpan } from '@bim/domain';
import { File, FileMode } from 'expo-file-system';
import type { CapturedFile } from './media-file.types';

export const releaseCapture = (uri: string) => new File(uri).delete();

export async function capturedFile(uri: string, mime: string): Promise<CapturedFile> {
	const file = new File(uri);
	return {
		mime,
		size: file.size,
		// `File.slice` would read the whole file first.
		async readPart(part) {
			const [start, length] = partSpan(file.size, part);
			const handle = file.open(FileMode.ReadOnly);
			handle.offset = start;
			return handle.readBytes(length).finally(() => handle.close());
		},
		release: () => releaseCapture(uri)
	};
}

/** A phone records AAC, which plays everywhere as it is. */
export const capturedRecording = (uri: string) => capturedFile(uri, 'audio/mp4');

export const openInAnotherApp = (uri: string) => new File(uri).preview();
