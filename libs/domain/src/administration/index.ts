export * from './audit-actions';
export * from './csv-export';
export * from './invitation';
export { MEMBER_COLUMNS } from './member-columns';
export type { ColumnMapping, MemberColumn } from './member-columns';
export * from './member-file';
export * from './tidy-text';
