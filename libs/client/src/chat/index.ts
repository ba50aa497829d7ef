export * from './conversations';
export * from './members';
export * from './messages';
export * from './participants';
export * from './presence';
export * from './reconnect';
export { IDS_PER_QUERY } from './results';
export { signalTyping, watchSignals } from './signals';
export type { Signal } from './signals';
