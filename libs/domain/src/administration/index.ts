export * from './department-key';
