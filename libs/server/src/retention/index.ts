import type { Subject } from '../core/subject';

export const retention: Subject = {};
