import type { Subject } from '../core/subject';

export const devices: Subject = {};
