export * from './audit-actions';
export * from './csv-export';
export * from './department-key';
export { MEMBER_COLUMNS } from './member-columns';
export type { ColumnMapping, MemberColumn } from './member-columns';
export * from './member-file';
