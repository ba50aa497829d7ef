export * from './local-push-gateway';
export * from './mood';
export * from './settings';
