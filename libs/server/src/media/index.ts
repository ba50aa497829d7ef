import type { Subject } from '../core/subject';
import { setAvatar } from './avatar';
import { discardUpload, sweepMedia } from './delete-media';
import { beginUpload } from './upload';

export const media: Subject = {
	handlers: { 'media.begin': beginUpload, 'media.discard': discardUpload, 'profile.setAvatar': setAvatar },
	sweep: sweepMedia
};
