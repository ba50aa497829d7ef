import type { Subject } from '../core/subject';

export const integrations: Subject = {};
