const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;
const FULL_SCALE = 0x7fff;

/** Writes samples between -1 and 1 as a mono, 16-bit WAV file. */
export function encodeWav(samples: Float32Array, sampleRate: number): Uint8Array<ArrayBuffer> {
	const file = new Uint8Array(HEADER_BYTES + samples.length * SAMPLE_BYTES);
	const view = new DataView(file.buffer);
	const setTag = (offset: number, tag: string) => file.set(new TextEncoder().encode(tag), offset);

	setTag(0, 'RIFF');
	view.setUint32(4, file.length - 8, true);
	setTag(8, 'WAVEfmt ');
	view.setUint32(16, 16, true); // the length of the format block
	view.setUint16(20, 1, true); // PCM
	view.setUint16(22, 1, true); // one channel
	view.setUint32(24, sampleRate, true);
	view.setUint32(28, sampleRate * SAMPLE_BYTES, true);
	view.setUint16(32, SAMPLE_BYTES, true);
	view.setUint16(34, SAMPLE_BYTES * 8, true);
	setTag(36, 'data');
	view.setUint32(40, file.length - HEADER_BYTES, true);

	samples.forEach((sample, index) => view.setInt16(HEADER_BYTES + index * SAMPLE_BYTES, Math.max(-1, Math.min(1, sample)) * FULL_SCALE, true));
	return file;
}
