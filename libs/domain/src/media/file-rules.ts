import { MEDIA_KINDS } from '../documents/message';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';

export const UPLOAD_KINDS = [...MEDIA_KINDS, 'avatar'] as const;
export type UploadKind = (typeof UPLOAD_KINDS)[number];

interface FileRule {
	mimes: readonly string[];
	wrongType: string;
	maxBytes: number;
	tooLarge: string;
}

const PICTURE: FileRule = {
	mimes: ['image/jpeg', 'image/png', 'image/webp'],
	wrongType: 'A photo must be a JPEG, PNG or WebP picture.',
	maxBytes: LIMITS.imageBytes,
	tooLarge: 'A photo can be at most 20 MB.'
};

const FILE_RULES: Record<UploadKind, FileRule> = {
	image: PICTURE,
	avatar: PICTURE,
	// The two formats that iOS, Android and browsers all play.
	voice: {
		mimes: ['audio/mp4', 'audio/wav'],
		wrongType: 'A voice message must be an AAC (M4A) or WAV recording.',
		maxBytes: LIMITS.voiceBytes,
		tooLarge: 'A voice message can be at most 16 MB.'
	},
	video: {
		mimes: ['video/mp4', 'video/quicktime', 'video/webm'],
		wrongType: 'A video must be an MP4, QuickTime or WebM file.',
		maxBytes: LIMITS.videoBytes,
		tooLarge: 'A video can be at most 100 MB.'
	}
};

export const wrongFileType = (kind: UploadKind) => new Refusal('invalid', FILE_RULES[kind].wrongType, 'mime');

/** Refuses a file for its type or size. The app asks before it keeps a file, and the server before it takes one. */
export function checkFile(kind: UploadKind, mime: string, sizeBytes: number): void {
	const { mimes, maxBytes, tooLarge } = FILE_RULES[kind];
	if (!mimes.includes(mime)) throw wrongFileType(kind);
	if (sizeBytes === 0) throw new Refusal('invalid', 'This file is empty.', 'sizeBytes');
	if (sizeBytes > maxBytes) throw new Refusal('invalid', tooLarge, 'sizeBytes');
}

const IRREGULAR_EXTENSIONS: Record<string, string> = { 'image/jpeg': 'jpg', 'audio/mp4': 'm4a', 'video/quicktime': 'mov' };

/** For one of the types that `checkFile` accepts. */
export const extensionOf = (mime: string) => IRREGULAR_EXTENSIONS[mime] ?? mime.slice(mime.indexOf('/') + 1);
