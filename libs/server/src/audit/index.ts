import type { Subject } from '../core/subject';

export const audit: Subject = {};
