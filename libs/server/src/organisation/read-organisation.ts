import type { OrganisationDoc } from '@bim/domain';
import { forbidden } from '@bim/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/firebase';
import type { Collection, Org } from '../core/org';

export async function readOrganisation(org: Org, transaction?: Transaction): Promise<OrganisationDoc> {
	const organisation = (await (transaction ? transaction.get(org.ref) : org.ref.get())).data();
	if (!organisation) throw forbidden();
	return organisation;
}

/** Oldest first. */
export async function listOrganisations(): Promise<{ id: string; name: string; createdAt: number }[]> {
	const { docs } = await (firestore().collection('orgs') as Collection<OrganisationDoc>).orderBy('createdAt').get();
	return docs.map((doc) => ({ id: doc.id, name: doc.data().name, createdAt: doc.data().createdAt.toMillis() }));
}
