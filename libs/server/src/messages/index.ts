import type { Subject } from '../core/subject';

export const messages: Subject = {};
