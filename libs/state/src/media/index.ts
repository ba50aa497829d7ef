export { selectIsVoicePlaying, selectUploadProgress, voicePlayed, voiceStopped } from './media.slice';
export type { MediaPlatform } from './platform';
export { changeAvatar, keepMedia } from './transfers';
export * from './use-media';
