import type { Subject } from '../core/subject';

export { createOrganisation } from './create-organisation';
export { listOrganisations } from './read-organisation';

export const organisation: Subject = {};
