const MEDIA_SCHEME = 'media:';

export const avatarUrlOf = (mediaId: string) => MEDIA_SCHEME + mediaId;
export const avatarMediaId = (avatarUrl: string) => avatarUrl.slice(MEDIA_SCHEME.length);
