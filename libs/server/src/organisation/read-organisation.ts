import type { OrganisationDoc } from '@bim/domain';
import { forbidden } from '@bim/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Org } from '../core/org';

export async function readOrganisation(org: Org, transaction?: Transaction): Promise<OrganisationDoc> {
	const organisation = (await (transaction ? transaction.get(org.ref) : org.ref.get())).data();
	if (!organisation) throw forbidden();
	return organisation;
}
