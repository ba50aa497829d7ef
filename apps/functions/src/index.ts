export * from './api';
export * from './media';
export * from './post';
export * from './triggers';
