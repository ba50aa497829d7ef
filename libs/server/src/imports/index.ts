import type { Subject } from '../core/subject';

export const imports: Subject = {};
