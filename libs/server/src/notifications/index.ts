import type { Subject } from '../core/subject';

export const notifications: Subject = {};
