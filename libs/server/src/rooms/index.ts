import type { Subject } from '../core/subject';

export const rooms: Subject = {};
