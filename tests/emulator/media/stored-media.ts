import { mediaRef } from '@bim/server';

export const chunksOf = (org, mediaId) => mediaRef(org, mediaId).collection('chunks');
export const chunkIds = async (org, mediaId) => (await chunksOf(org, mediaId).listDocuments()).map(({ id }) => id);

/** Whether anything at all is left of a file. */
export const isStored = async (org, mediaId) => (await mediaRef(org, mediaId).get()).exists || (await chunkIds(org, mediaId)).length > 0;
