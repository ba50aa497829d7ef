import type { Subject } from '../core/subject';
import { readChecklist } from './checklist';
import { updateOrganisation, updatePolicies } from './settings';

export const organisation: Subject = {
	handlers: { 'org.update': updateOrganisation, 'org.checklist': readChecklist, 'policy.update': updatePolicies }
};
