export * from './audit-actions';
export * from './department-key';
