import type { OrganisationDoc } from '@bim/domain';
import { forbidden } from '@bim/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/firebase';
import type { Collection, Org } from '../core/org';
import { readOne } from '../core/read';

export async function readOrganisation(org: Org, transaction?: Transaction): Promise<OrganisationDoc> {
	const organisation = await readOne(org.ref, transaction);
	if (!organisation) throw forbidden();
	return organisation;
}

/** Oldest first. */
export async function listOrganisations(): Promise<{ id: string; name: string; createdAt: number }[]> {
	const { docs } = await (firestore().collection('orgs') as Collection<OrganisationDoc>).orderBy('createdAt').get();
	return docs.map((doc) => ({ id: doc.id, name: doc.data().name, createdAt: doc.data().createdAt.toMillis() }));
}
