export * from './avatar';
export * from './file-rules';
export * from './transfer';
export * from './wav';
