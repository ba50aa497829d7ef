export type * from './media-store';
