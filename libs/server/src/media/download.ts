import type { MediaInfo, Rendition } from '@bim/domain';
import { extensionOf, forbidden, partCount, participantId, Refusal } from '@bim/domain';
import type { Org } from '../core/org';
import type { Caller } from '../core/subject';
import { ChunkedFile } from './chunks';
import type { Media } from './media-doc';
import { mediaIn, mediaRef } from './media-doc';
import { THUMBNAIL_MIME } from './pictures';

async function mayRead({ org, actorId }: Caller, { id, state, uploadedBy, conversationId, messageId }: Media): Promise<boolean> {
	if (state !== 'attached') return state === 'uploaded' && uploadedBy === actorId;
	const isAvatar = !conversationId || !messageId;
	if (isAvatar) return true;

	const [participant, message] = await Promise.all([
		org.participants.doc(participantId(conversationId, actorId)).get(),
		org.messages(conversationId).doc(messageId).get()
	]);
	// A legal hold keeps a file after its message has gone, so the message decides.
	return participant.exists && message.data()?.mediaId === id && !message.data()?.deletedAt;
}

/** A file that the caller may read: an avatar, an upload of their own, or that of a message in one of their conversations. */
export async function accessMedia(caller: Caller, mediaId: string): Promise<Media> {
	const media = mediaIn(await caller.read(mediaRef(caller.org, mediaId)));
	if (!media || !(await mayRead(caller, media))) throw forbidden();
	return media;
}

export async function servePart(caller: Caller, mediaId: string, rendition: Rendition, part: number): Promise<{ info: MediaInfo; bytes: Buffer }> {
	const media = await accessMedia(caller, mediaId);
	const { mime, sizeBytes } = rendition === 'full' ? media : { mime: THUMBNAIL_MIME, sizeBytes: media.thumbnailBytes ?? 0 };
	if (part >= partCount(sizeBytes)) throw new Refusal('invalid', 'This file has no such part.', 'part');
	return {
		info: { mime, sizeBytes, conversationId: media.conversationId, createdAt: media.createdAt.toMillis() },
		bytes: await new ChunkedFile(caller.org, media, rendition, sizeBytes).readPart(part)
	};
}

/** Opens any attached file without asking who wants it, for the operator's export. */
export async function readMedia(org: Org, mediaId: string) {
	const media = mediaIn(await mediaRef(org, mediaId).get());
	if (media?.state !== 'attached') return null;
	const { mime, sizeBytes } = media;
	const content: AsyncIterable<Uint8Array> = new ChunkedFile(org, media, 'full', sizeBytes);
	return { mime, extension: extensionOf(mime), sizeBytes, content };
}
