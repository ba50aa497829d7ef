import type { Subject } from '../core/subject';

export const departments: Subject = {};
