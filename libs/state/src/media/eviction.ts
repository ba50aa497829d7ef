import type { CachedFile } from './media.slice';

const CACHE_BYTES = 500 * 1024 * 1024;
const CACHE_FILES = 2000;

/** The files that retention has removed from the server, and the earliest of the others once the cache is full. */
export function filesToEvict(cached: Record<string, CachedFile>, purgedBefore: number): string[] {
	const evicted: string[] = [];
	const kept = { files: 0, bytes: 0 };
	for (const [id, { conversationId, createdAt, sizeBytes }] of Object.entries(cached).reverse()) {
		const isPurged = conversationId !== null && createdAt < purgedBefore;
		if (isPurged || kept.files === CACHE_FILES || kept.bytes + sizeBytes > CACHE_BYTES) {
			evicted.push(id);
		} else {
			kept.files += 1;
			kept.bytes += sizeBytes;
		}
	}
	return evicted;
}
