export { base64 } from '@scure/base';
export * from './binding';
export type * from './cipher';
export * from './sealed';
