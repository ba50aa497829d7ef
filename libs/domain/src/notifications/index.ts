export * from './inbox';
export * from './push-for';
export type * from './push-gateway';
