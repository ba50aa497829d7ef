import type { Subject } from '../core/subject';
import { setAvatar } from './attach';
import { discardUpload, sweepMedia } from './delete-media';
import { beginUpload } from './upload';

export { stageAttachment } from './attach';
export { copyMedia } from './copy';
export { deleteMedia, stageMediaDeletion } from './delete-media';
export { readMedia } from './download';
export { runMediaRequest } from './endpoint';
export { mediaRef } from './media-doc';

export const media: Subject = {
	handlers: { 'media.begin': beginUpload, 'media.discard': discardUpload, 'profile.setAvatar': setAvatar },
	sweep: sweepMedia
};
