import type { Subject } from '../core/subject';
import { readChecklist, updateOrganisation, updatePolicies } from './settings';

export { createOrganisation } from './create-organisation';
export { listOrganisations } from './read-organisation';

export const organisation: Subject = {
	handlers: { 'org.update': updateOrganisation, 'org.checklist': readChecklist, 'policy.update': updatePolicies }
};
