import type { Subject } from '../core/subject';
import { reportHeldSecrets } from '../keys/held-secrets';
import { encryptionStatus, rotateOrganisationKey } from './key-rotation';
import { resealJob } from './reseal-job';

export const security: Subject = {
	handlers: { 'encryption.status': encryptionStatus, 'encryption.rotate': rotateOrganisationKey },
	jobs: [resealJob],
	sweep: reportHeldSecrets
};
