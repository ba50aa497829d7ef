import { Refusal } from '@bim/domain';

export const THUMBNAIL_MIME = 'image/webp';

const MOST_PIXELS = 50_000_000;
const THUMBNAIL_PIXELS = 640;
const AVATAR_PIXELS = 320;

/** Encodes a picture again: turned upright, and without its metadata, where a camera puts the location. */
export async function cleanPicture(upload: Uint8Array, kind: 'image' | 'avatar'): Promise<{ full: Buffer; thumbnail?: Buffer }> {
	// Loaded on first use, so that no other function pays for it at a cold start.
	const { default: sharp } = await import('sharp');
	const picture = () => sharp(upload, { autoOrient: true, limitInputPixels: MOST_PIXELS, failOn: 'error' });
	try {
		if (kind === 'avatar') return { full: await picture().resize(AVATAR_PIXELS, AVATAR_PIXELS).toBuffer() };
		return {
			full: await picture().jpeg({ quality: 88, force: false }).toBuffer(),
			thumbnail: await picture().resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: 'inside', withoutEnlargement: true }).webp().toBuffer()
		};
	} catch {
		throw new Refusal('invalid', 'This picture is damaged, or has more than 50 megapixels.', 'file');
	}
}
