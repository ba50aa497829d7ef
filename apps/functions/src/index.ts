export * from './api';
export * from './media';
export * from './triggers';
