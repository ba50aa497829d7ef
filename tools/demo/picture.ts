import { deviceToken } from '@bim/client';
import { functionsUrl } from '@bim/domain';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Device } from './cast';

const SIZE = { width: 1200, height: 800 };

const BICYCLE = `
<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE.width}" height="${SIZE.height}" viewBox="0 0 300 200">
	<rect width="300" height="200" fill="#efe9dc" />
	<rect y="168" width="300" height="32" fill="#d9d0bc" />
	<g fill="none" stroke="#33352f" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">
		<circle cx="82" cy="126" r="42" />
		<circle cx="218" cy="126" r="42" />
		<path d="M82 126l42-52h76l-58 56zM118 60l24 70M192 50l26 76" stroke="#5d7a4a" stroke-width="6" />
		<path d="M106 57h24M192 50l-4-8h-18" />
		<circle cx="142" cy="130" r="9" stroke-width="3" />
	</g>
</svg>`;

/** Uploads a drawing of a bicycle, and gives what a message needs to show it. */
export async function uploadPicture({ call, connection }: Device, conversationId: string) {
	const body = new Uint8Array(await sharp(Buffer.from(BICYCLE)).jpeg().toBuffer());
	const { id } = await call('media.begin', { id: randomUUID(), kind: 'image', conversationId, mime: 'image/jpeg', sizeBytes: body.length });
	const headers = { Authorization: `Bearer ${await deviceToken(connection)}`, 'Content-Type': 'application/octet-stream' };
	const response = await fetch(`${functionsUrl(connection.config)}/media/${id}/0`, { method: 'PUT', headers, body });
	if (!response.ok) throw new Error(await response.text());
	return { kind: 'image', mediaId: id, ...SIZE } as const;
}
