import { checkFile, forbidden, partCount, partSpan, Refusal } from '@bim/domain';
import { range } from 'es-toolkit';
import pMap from 'p-map';
import { accessWritableConversation, preloadConversation } from '../conversations/access';
import { firestore } from '../core/firebase';
import type { Org } from '../core/org';
import type { Caller, Handler } from '../core/subject';
import { ChunkedFile, deleteChunks } from './chunks';
import { discardUpload } from './delete-media';
import { checkRecording, checkSignature } from './inspect';
import type { Media } from './media-doc';
import { abandonedAt, mediaIn, mediaRef, newUpload } from './media-doc';
import { cleanPicture } from './pictures';

const isPicture = (media: Media): media is Media & { kind: 'image' | 'avatar' } => media.kind === 'image' || media.kind === 'avatar';
const uploadOf = (org: Org, media: Media) => new ChunkedFile(org, media, isPicture(media) ? 'upload' : 'full', media.uploadBytes);

export const beginUpload: Handler<'media.begin'> = (caller, { id, kind, conversationId = null, mime, sizeBytes }) =>
	firestore().runTransaction(async (transaction) => {
		const snapshot = await transaction.get(mediaRef(caller.org, id));
		if (!snapshot.exists) {
			if (conversationId) await accessWritableConversation(caller, conversationId);
			checkFile(kind, mime, sizeBytes);
			transaction.create(snapshot.ref, newUpload(caller, id, { kind, conversationId, mime, sizeBytes }));
			return { id, nextPart: 0 };
		}
		const media = mediaIn(snapshot);
		if (media?.uploadedBy !== caller.actorId) throw forbidden();
		if (media.kind !== kind || media.conversationId !== conversationId || media.mime !== mime || media.uploadBytes !== sizeBytes) {
			throw new Refusal('conflict', 'This id belongs to another of your files.', 'id');
		}
		return { id, nextPart: media.receivedParts };
	});
beginUpload.preload = (org, { conversationId }, identity) => (conversationId ? preloadConversation(org, { conversationId }, identity) : []);

/** Checks a whole recording or picture, stores it, and gives what changed about the file. A video is too large to look at whole. */
async function storeLastPart(org: Org, media: Media, part: number, bytes: Uint8Array): Promise<Partial<Media>> {
	const upload = uploadOf(org, media);
	const readWhole = async () => Buffer.concat([...(await pMap(range(part), (earlier) => upload.readPart(earlier), { concurrency: 1 })), bytes]);

	if (!isPicture(media)) {
		if (media.kind === 'voice') await checkRecording(await readWhole(), media.mime);
		await upload.writePart(part, bytes);
		return { state: 'uploaded' };
	}
	const { full, thumbnail } = await cleanPicture(await readWhole(), media.kind);
	await new ChunkedFile(org, media, 'full', full.length).writeAll(full);
	if (thumbnail) await new ChunkedFile(org, media, 'thumbnail', thumbnail.length).writeAll(thumbnail);
	return { state: 'uploaded', sizeBytes: full.length, thumbnailBytes: thumbnail?.length ?? null };
}

async function storePart(caller: Caller, media: Media, part: number, bytes: Uint8Array): Promise<Partial<Media>> {
	try {
		if (part === 0) await checkSignature(media, bytes);
		if (part === partCount(media.uploadBytes) - 1) return await storeLastPart(caller.org, media, part, bytes);
		await uploadOf(caller.org, media).writePart(part, bytes);
		return {};
	} catch (error) {
		if (error instanceof Refusal && error.reason === 'invalid') await discardUpload(caller, { mediaId: media.id });
		throw error;
	}
}

/** False when the upload was discarded while the part was being stored. */
function countPart(org: Org, mediaId: string, part: number, change: Partial<Media>): Promise<boolean> {
	return firestore().runTransaction(async (transaction) => {
		const ref = mediaRef(org, mediaId);
		const media = mediaIn(await transaction.get(ref));
		if (media?.receivedParts === part) transaction.update(ref, { ...change, receivedParts: part + 1, expiresAt: abandonedAt() });
		return media !== undefined;
	});
}

/** Parts arrive in order. One that has been stored already is accepted and ignored, since its answer may have been lost. */
export async function receivePart(caller: Caller, mediaId: string, part: number, bytes: Uint8Array): Promise<void> {
	const { org } = caller;
	const media = mediaIn(await caller.read(mediaRef(org, mediaId)));
	if (media?.uploadedBy !== caller.actorId) throw forbidden();
	if (part < media.receivedParts) return;
	if (media.state !== 'uploading') throw new Refusal('invalid', 'This file is complete.', 'part');
	if (part > media.receivedParts) throw new Refusal('invalid', `Part ${media.receivedParts} comes next.`, 'part');
	const [, length] = partSpan(media.uploadBytes, part);
	if (bytes.length !== length) throw new Refusal('invalid', `Part ${part} must be ${length} bytes long.`, 'part');

	const change = await storePart(caller, media, part, bytes);
	if (!(await countPart(org, mediaId, part, change))) {
		await deleteChunks(org, mediaId);
		throw forbidden();
	}
	if (change.state === 'uploaded' && isPicture(media) && part > 0) await deleteChunks(org, mediaId, 'upload');
}
