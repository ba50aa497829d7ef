import { cloneDeepWith, isPlainObject } from 'es-toolkit';
import type { DocumentData } from 'firebase-admin/firestore';
import { Timestamp } from 'firebase-admin/firestore';

/** One piece of a backup: a page of documents, small enough to hold in memory. */
export type Frame = { path: string; data: DocumentData }[];

function tagged(value: unknown) {
	if (value instanceof Timestamp) return { $time: [value.seconds, value.nanoseconds] };
	if (Buffer.isBuffer(value)) return { $bytes: value.toString('base64') };
	return undefined;
}

function untagged(_name: string, value: unknown) {
	if (!isPlainObject(value)) return value;
	const { $time, $bytes } = value as { $time?: [number, number]; $bytes?: string };
	if ($time) return new Timestamp(...$time);
	return $bytes === undefined ? value : Buffer.from($bytes, 'base64');
}

export const encodeFrame = (frame: Frame) => JSON.stringify(cloneDeepWith(frame, tagged));
export const decodeFrame = (text: string) => JSON.parse(text, untagged) as Frame;
