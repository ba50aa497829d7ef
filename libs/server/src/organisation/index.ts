import type { Subject } from '../core/subject';

export { createOrganisation } from './create-organisation';

export const organisation: Subject = {};
