import type { MediaInfo } from '@bim/domain';
import { checkInput, idField, Refusal } from '@bim/domain';
import * as z from 'zod';
import { identifyCaller } from '../core/caller';
import { auth } from '../core/firebase';
import type { Allowance } from '../core/rate-limit';
import { spendAllowance } from '../core/rate-limit';
import { servePart } from './download';
import { mediaRef } from './media-doc';
import { receivePart } from './upload';

interface MediaRequest {
	method: string;
	path: string;
	authorization: string | undefined;
	body: Uint8Array | undefined;
}

const UPLOAD_ALLOWANCE: Allowance = { name: 'uploaded parts', perMinute: 600 };
const DOWNLOAD_ALLOWANCE: Allowance = { name: 'downloaded parts', perMinute: 3000 };

const partNumber = z
	.string()
	.regex(/^\d{1,4}$/)
	.transform(Number);
const route = z.object({
	method: z.enum(['GET', 'PUT'], 'Use GET or PUT.'),
	mediaId: idField,
	part: z.union([partNumber, z.literal('thumbnail')], 'A part is a number from 0, or "thumbnail".')
});

async function verifyBearer(authorization = '') {
	try {
		return await auth().verifyIdToken(authorization.replace(/^Bearer /i, ''));
	} catch {
		throw new Refusal('signedOut', 'Sign in first.');
	}
}

/** Serves `PUT /{mediaId}/{part}`, which answers nothing, and `GET /{mediaId}/{part}` and `GET /{mediaId}/thumbnail`. */
export async function runMediaRequest({ method, path, authorization, body }: MediaRequest): Promise<{ info: MediaInfo; bytes: Buffer } | void> {
	const token = await verifyBearer(authorization);
	const [, id, ...rest] = path.split('/');
	const knownId = idField.safeParse(id).data;
	const caller = await identifyCaller(token, (org) => (knownId ? [mediaRef(org, knownId)] : []));
	await spendAllowance(caller.org, caller.actorId, method === 'PUT' ? UPLOAD_ALLOWANCE : DOWNLOAD_ALLOWANCE);
	const { mediaId, part } = checkInput(route, { method, mediaId: id, part: rest.join('/') });

	if (method === 'GET') return part === 'thumbnail' ? servePart(caller, mediaId, 'thumbnail', 0) : servePart(caller, mediaId, 'full', part);
	if (part === 'thumbnail') throw new Refusal('invalid', 'The server makes the thumbnail.', 'part');
	return receivePart(caller, mediaId, part, body ?? new Uint8Array());
}
