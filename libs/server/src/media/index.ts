import type { Subject } from '../core/subject';

export const media: Subject = {};
