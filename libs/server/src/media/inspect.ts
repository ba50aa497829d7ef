import type { UploadKind } from '@bim/domain';
import { LIMITS, Refusal, wrongFileType } from '@bim/domain';

// Recorders and cameras disagree on the brand that they give the one MPEG-4 container.
const MPEG_4 = new Set(['video/mp4', 'video/quicktime', 'video/x-m4v', 'video/3gpp', 'audio/mp4', 'audio/x-m4a']);
const PLAYABLE_EVERYWHERE = /AAC|^PCM$/;
/** A recorder that is stopped at the limit still writes its last buffers. */
const OVERRUN_SECONDS = 2;

/** Refuses a file whose first bytes are not those of the type that it claims. */
export async function checkSignature({ kind, mime }: { kind: UploadKind; mime: string }, firstPart: Uint8Array): Promise<void> {
	const { fileTypeFromBuffer } = await import('file-type');
	const found = (await fileTypeFromBuffer(firstPart).catch(() => undefined))?.mime ?? '';
	if (found !== mime && !(MPEG_4.has(found) && MPEG_4.has(mime))) throw wrongFileType(kind);
}

export async function checkRecording(recording: Uint8Array, mimeType: string): Promise<void> {
	const { parseBuffer } = await import('music-metadata');
	const parsed = await parseBuffer(recording, { mimeType }, { duration: true, skipCovers: true }).catch(() => undefined);
	const { codec = '', duration = 0, hasVideo } = parsed?.format ?? {};
	if (hasVideo || !PLAYABLE_EVERYWHERE.test(codec)) throw wrongFileType('voice');
	if (duration > LIMITS.voiceSeconds + OVERRUN_SECONDS) throw new Refusal('invalid', 'A voice message can last at most 5 minutes.', 'durationSec');
}
