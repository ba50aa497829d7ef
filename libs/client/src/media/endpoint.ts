import type { MediaInfo, RefusalReason } from '@bim/domain';
import { functionsUrl, MEDIA_INFO_HEADER, MINUTE_MS, Refusal } from '@bim/domain';
import { UnansweredError } from '../api';
import type { Connection } from '../connection';

type Part = number | 'thumbnail';

/** Enough for one part at about 110 kbit/s. */
const PART_TIMEOUT_MS = 5 * MINUTE_MS;

interface Answer {
	info: string | null;
	bytes: Uint8Array;
}

async function exchange(connection: Connection, path: string, init: RequestInit, renewToken = false): Promise<Answer> {
	const token = await connection.auth.currentUser?.getIdToken(renewToken);
	const headers = { Authorization: `Bearer ${token}`, ...(init.body && { 'Content-Type': 'application/octet-stream' }) };
	const response = await fetch(`${functionsUrl(connection.config)}/media/${path}`, { ...init, headers });
	if (response.ok) return { info: response.headers.get(MEDIA_INFO_HEADER), bytes: new Uint8Array(await response.arrayBuffer()) };

	const { reason, message, field } = (await response.json()) as { reason?: RefusalReason; message: string; field?: string };
	if (reason === 'signedOut' && !renewToken) return exchange(connection, path, init, true);
	throw reason && reason !== 'signedOut' ? new Refusal(reason, message, field) : new Error(message);
}

/** Rejects with a `Refusal` or an `UnansweredError`, as an action does. */
async function request(connection: Connection, mediaId: string, part: Part, { signal, ...init }: RequestInit) {
	const patience = new AbortController();
	const giveUp = () => patience.abort();
	const timer = setTimeout(giveUp, PART_TIMEOUT_MS);
	signal?.addEventListener('abort', giveUp);
	try {
		return await exchange(connection, `${mediaId}/${part}`, { ...init, signal: patience.signal });
	} catch (error) {
		throw error instanceof Refusal ? error : new UnansweredError(error);
	} finally {
		clearTimeout(timer);
		signal?.removeEventListener('abort', giveUp);
	}
}

export async function putPart(connection: Connection, mediaId: string, part: number, bytes: Uint8Array, signal?: AbortSignal): Promise<void> {
	await request(connection, mediaId, part, { method: 'PUT', body: bytes as Uint8Array<ArrayBuffer>, signal });
}

export async function getPart(connection: Connection, mediaId: string, part: Part, signal?: AbortSignal) {
	const { info, bytes } = await request(connection, mediaId, part, { signal });
	// A captive portal answers 200 too.
	if (!info) throw new UnansweredError();
	return { info: JSON.parse(info) as MediaInfo, bytes };
}
