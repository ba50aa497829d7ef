import type { Subject } from '../core/subject';

export const dashboard: Subject = {};
