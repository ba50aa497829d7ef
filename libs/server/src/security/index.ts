import type { Subject } from '../core/subject';

export const security: Subject = {};
