import { encodeWav, functionsUrl, MEDIA_INFO_HEADER, partCount, partSpan, Refusal } from '@bim/domain';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { backend } from './backend';

/** FFmpeg's sine tone and test picture, in formats that Node cannot write. */
export const encodedSample = (name) => readFileSync(new URL(`samples/${name}`, import.meta.url));

/** A portrait photo as a phone stores it: on its side, with a note of how to turn it and of where it was taken. Upright, its top is red. */
export async function samplePhoto({ width = 900, height = 1200 } = {}) {
	const redHalf = { create: { width: height / 2, height: width, channels: 3, background: 'red' } } as const;
	const bytes = await sharp({ create: { width: height, height: width, channels: 3, background: 'blue' } })
		.composite([{ input: redHalf, left: 0, top: 0 }])
		.withMetadata({ orientation: 6 })
		.withExif({ IFD0: { Make: 'Sample camera' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 26/1' } })
		.jpeg()
		.toBuffer();
	return { kind: 'image', mime: 'image/jpeg', bytes, details: { width, height } };
}

export function sampleVoice(durationSec = 2) {
	const sampleRate = 16_000;
	const tone = Float32Array.from({ length: durationSec * sampleRate }, (_, index) => Math.sin(index / 6) / 2);
	return { kind: 'voice', mime: 'audio/wav', bytes: Buffer.from(encodeWav(tone, sampleRate)), details: { durationSec } };
}

/** A playable two-second clip. Given a size, it is filled up to that with random bytes, in a box that players skip. */
export function sampleVideo(sizeBytes = undefined) {
	const clip = encodedSample('clip.mp4');
	const filler = randomBytes(sizeBytes ? sizeBytes - clip.length : 8);
	filler.writeUInt32BE(filler.length);
	filler.write('free', 4);
	return { kind: 'video', mime: 'video/mp4', bytes: Buffer.concat([clip, filler]), details: { durationSec: 2, width: 320, height: 180 } };
}

/** One request to the media endpoint, for a path such as `${mediaId}/0`. Without a person it carries no token. */
export async function requestMedia(person, path, { method = 'GET', body = undefined } = {}) {
	const token = await person?.connection.auth.currentUser?.getIdToken();
	const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...(body && { 'Content-Type': 'application/octet-stream' }) };
	return fetch(`${functionsUrl(backend)}/media/${path}`, { method, headers, body });
}

async function accepted(response) {
	if (response.ok) return response;
	const { reason, message, field } = await response.json();
	throw new Refusal(reason, message, field);
}

/** Uploads a sample and gives its media id. Only an avatar has no conversation. */
export async function uploadFile(person, conversationId, { kind, mime, bytes }) {
	const { id } = await person.call('media.begin', { id: randomUUID(), kind, conversationId, mime, sizeBytes: bytes.length });
	for (let part = 0; part < partCount(bytes.length); part++) {
		const [start, length] = partSpan(bytes.length, part);
		await accepted(await requestMedia(person, `${id}/${part}`, { method: 'PUT', body: bytes.subarray(start, start + length) }));
	}
	return id;
}

export async function sendFile(person, conversationId, sample) {
	const mediaId = await uploadFile(person, conversationId, sample);
	const sent = await person.call('message.send', { id: randomUUID(), conversationId, kind: sample.kind, mediaId, ...sample.details });
	return { ...sent, mediaId };
}

/** Rejects with a `Refusal`, as an action does. */
export async function downloadFile(person, mediaId, rendition = 'full') {
	const parts = [];
	for (let count = 1; parts.length < count;) {
		const response = await accepted(await requestMedia(person, `${mediaId}/${rendition === 'full' ? parts.length : rendition}`));
		count = partCount(JSON.parse(response.headers.get(MEDIA_INFO_HEADER)).sizeBytes);
		parts.push(Buffer.from(await response.arrayBuffer()));
	}
	return Buffer.concat(parts);
}
