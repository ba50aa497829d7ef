import type { Rendition, Sealed } from '@bim/domain';
import { partCount, partSpan } from '@bim/domain';
import type { Binding } from '@bim/sealing';
import { openBytes, sealBytes, UnverifiedError } from '@bim/sealing';
import { range } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { ignoring } from '../core/error-codes';
import type { Collection, Org } from '../core/org';
import type { KeyScope } from '../keys/keyring';
import { keyringOf } from '../keys/keyring';
import type { Media } from './media-doc';
import { mediaRef } from './media-doc';

/** `upload` is a photo as it arrived, kept only until it has been encoded again. */
type StoredRendition = Rendition | 'upload';

/** `media/{mediaId}/chunks/{rendition}-{index}`. The clear fields let a key rotation re-seal it without its parent. */
export interface ChunkDoc {
	scope: KeyScope;
	rendition: StoredRendition;
	index: number;
	count: number;
	sealed: Sealed<Uint8Array>;
}

const CHUNK_BYTES = 512 * 1024;
const DELETIONS_AT_ONCE = 16;

const chunksOf = (org: Org, mediaId: string) => mediaRef(org, mediaId).collection('chunks') as Collection<ChunkDoc>;

export function chunkBinding(org: Org, mediaId: string, { rendition, index, count }: Omit<ChunkDoc, 'sealed'>): Binding {
	return ['media', org.id, mediaId, rendition, index, count];
}

/** Each chunk is a write of its own, since a few of them together pass Firestore's limit on the size of a commit. */
export async function deleteChunks(org: Org, mediaId: string, rendition?: StoredRendition): Promise<void> {
	const chunks = await chunksOf(org, mediaId).listDocuments();
	const doomed = rendition ? chunks.filter(({ id }) => id.startsWith(rendition)) : chunks;
	await pMap(doomed, (chunk) => chunk.delete(), { concurrency: DELETIONS_AT_ONCE });
}

/** One rendition of a file, written and read a part at a time. */
export class ChunkedFile {
	constructor(
		private readonly org: Org,
		private readonly media: Pick<Media, 'id' | 'conversationId'>,
		private readonly rendition: StoredRendition,
		readonly sizeBytes: number
	) {}

	/** A chunk is never overwritten, so a late repeat of a part cannot change a file that has been checked. */
	async writePart(part: number, bytes: Uint8Array): Promise<void> {
		const keyring = await keyringOf(this.org);
		const writes = this.chunksIn(part).map(async ({ ref, heading, binding }, offset) => {
			const sealed = await sealBytes(keyring.keysFor(heading.scope), binding, bytes.subarray(offset * CHUNK_BYTES, (offset + 1) * CHUNK_BYTES));
			await ref.create({ ...heading, sealed }).catch(ignoring(GrpcStatus.ALREADY_EXISTS));
		});
		await Promise.all(writes);
	}

	async readPart(part: number): Promise<Buffer> {
		const reads = this.chunksIn(part).map(async ({ ref, heading, binding }) => {
			const sealed = (await ref.get()).data()?.sealed;
			if (!sealed) throw new UnverifiedError();
			const keyring = await keyringOf(this.org, sealed.keyVersion);
			return openBytes(keyring.keysFor(heading.scope), binding, sealed);
		});
		return Buffer.concat(await Promise.all(reads));
	}

	async writeAll(bytes: Uint8Array): Promise<void> {
		for (const part of this.parts) {
			const [start, length] = partSpan(this.sizeBytes, part);
			await this.writePart(part, bytes.subarray(start, start + length));
		}
	}

	async *[Symbol.asyncIterator](): AsyncGenerator<Buffer> {
		for (const part of this.parts) yield await this.readPart(part);
	}

	get parts(): number[] {
		return range(partCount(this.sizeBytes));
	}

	private chunksIn(part: number) {
		const { org, media, rendition, sizeBytes } = this;
		const scope: KeyScope = media.conversationId ? `conversation:${media.conversationId}` : 'avatars';
		const [start, length] = partSpan(sizeBytes, part);
		return range(start / CHUNK_BYTES, Math.ceil((start + length) / CHUNK_BYTES)).map((index) => {
			const heading = { scope, rendition, index, count: Math.ceil(sizeBytes / CHUNK_BYTES) };
			return { ref: chunksOf(org, media.id).doc(`${rendition}-${index}`), heading, binding: chunkBinding(org, media.id, heading) };
		});
	}
}
