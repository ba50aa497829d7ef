import type { Rendition } from '@bim/domain';
import { partCount } from '@bim/domain';
import { randomUUID } from 'node:crypto';
import type { Allowance } from '../core/rate-limit';
import { spendAllowance } from '../core/rate-limit';
import type { Caller } from '../core/subject';
import { ChunkedFile } from './chunks';
import { accessMedia } from './download';
import { mediaRef, newUpload } from './media-doc';

const COPY_ALLOWANCE: Allowance = { name: 'forwarded files', perMinute: 60 };

/**
 * Seals a file again for another conversation, as a finished upload of the caller's, and gives its id. A copy that no message takes,
 * as when a forward is repeated, is swept like any abandoned upload.
 */
export async function copyMedia(caller: Caller, sourceId: string, { conversationId }: { conversationId: string }): Promise<string> {
	const { org } = caller;
	const source = await accessMedia(caller, sourceId);
	await spendAllowance(org, caller.actorId, COPY_ALLOWANCE);
	const id = randomUUID();
	const { sizeBytes, thumbnailBytes } = source;

	async function copyRendition(rendition: Rendition, size: number) {
		const original = new ChunkedFile(org, source, rendition, size);
		const copy = new ChunkedFile(org, { id, conversationId }, rendition, size);
		for (const part of original.parts) await copy.writePart(part, await original.readPart(part));
	}

	await mediaRef(org, id).create({ ...newUpload(caller, id, { ...source, conversationId }), thumbnailBytes, receivedParts: partCount(sizeBytes) });
	await copyRendition('full', sizeBytes);
	if (thumbnailBytes) await copyRendition('thumbnail', thumbnailBytes);
	await mediaRef(org, id).update({ state: 'uploaded' });
	return id;
}
