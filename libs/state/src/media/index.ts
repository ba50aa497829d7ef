export { selectTransferProgress } from './media.slice';
export type { MediaPlatform } from './platform';
export { changeAvatar, keepMedia, openMedia } from './transfers';
export * from './use-media';
