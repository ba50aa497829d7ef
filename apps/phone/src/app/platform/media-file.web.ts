import { blobAsMediaFile } from '@bim/client';
import { encodeWav } from '@bim/domain';
import type { CapturedFile } from './media-file.types';

const SPEECH_SAMPLE_RATE = 16_000;

export const releaseCapture = (uri: string) => URL.revokeObjectURL(uri);

const captured = (uri: string, blob: Blob, mime: string): CapturedFile => ({ ...blobAsMediaFile(blob), mime, release: () => releaseCapture(uri) });

export async function capturedFile(uri: string, mime: string): Promise<CapturedFile> {
	return captured(uri, await (await fetch(uri)).blob(), mime);
}

/** Browsers record Opus, which iOS does not play, so the recording is written again as WAV. */
export async function capturedRecording(uri: string): Promise<CapturedFile> {
	const sound = await new OfflineAudioContext(1, 1, SPEECH_SAMPLE_RATE).decodeAudioData(await (await fetch(uri)).arrayBuffer());
	return captured(uri, new Blob([encodeWav(sound.getChannelData(0), sound.sampleRate)]), 'audio/wav');
}

export async function openInAnotherApp(uri: string): Promise<void> {
	Object.assign(document.createElement('a'), { href: uri, download: '' }).click();
}
