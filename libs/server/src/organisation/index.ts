import type { Subject } from '../core/subject';

export const organisation: Subject = {};
