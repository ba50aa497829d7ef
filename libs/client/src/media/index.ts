export * from './device-store';
export type * from './media-store';
export * from './parts';
export * from './server-store';
