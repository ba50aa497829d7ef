import type { ConversationDoc, DepartmentDoc, DeviceDoc, MemberDoc, MessageDoc, OrganisationDoc, OrgCollection, ParticipantDoc } from '@bim/domain';
import { collectionPath, messagesPath, orgPath } from '@bim/domain';
import type { CollectionReference, DocumentData, DocumentReference, UpdateData, WithFieldValue } from 'firebase-admin/firestore';
import { firestore } from './firebase';

export type Collection<Doc extends DocumentData> = CollectionReference<Doc, Doc>;
export type Ref<Doc extends DocumentData> = DocumentReference<Doc, Doc>;

/** A batch or a transaction: what a `stage…` function adds its writes to. */
export interface Writer {
	create<Doc extends DocumentData>(ref: Ref<Doc>, data: WithFieldValue<NoInfer<Doc>>): unknown;
	set<Doc extends DocumentData>(ref: Ref<Doc>, data: WithFieldValue<NoInfer<Doc>>): unknown;
	update<Doc extends DocumentData>(ref: Ref<Doc>, data: UpdateData<NoInfer<Doc>>): unknown;
	delete(ref: DocumentReference): unknown;
}

/** One organisation's documents. Going through it is what keeps an action inside its own organisation. */
export class Org {
	constructor(readonly id: string) {}

	collection<Doc extends DocumentData>(name: OrgCollection) {
		return firestore().collection(collectionPath(this.id, name)) as Collection<Doc>;
	}

	get ref() {
		return firestore().doc(orgPath(this.id)) as Ref<OrganisationDoc>;
	}

	get members() {
		return this.collection<MemberDoc>('members');
	}

	get departments() {
		return this.collection<DepartmentDoc>('departments');
	}

	get devices() {
		return this.collection<DeviceDoc>('devices');
	}

	get conversations() {
		return this.collection<ConversationDoc>('conversations');
	}

	get participants() {
		return this.collection<ParticipantDoc>('participants');
	}

	messages(conversationId: string) {
		return firestore().collection(messagesPath(this.id, conversationId)) as Collection<MessageDoc>;
	}
}

export async function allOrgs(): Promise<Org[]> {
	const { docs } = await firestore().collection('orgs').select().get();
	return docs.map(({ id }) => new Org(id));
}
