import type { Subject } from '../core/subject';

export const members: Subject = {};
