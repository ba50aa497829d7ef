import type { ConversationDoc, InboxEntryDoc, MessageDoc } from '@bim/domain';
import { pushBinding } from '@bim/domain';
import type { Binding } from '@bim/sealing';
import { messageBinding, UnverifiedError } from '@bim/sealing';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import type { Org } from '../core/org';
import { webhookBinding } from '../integrations/webhooks/target';
import type { KeyScope } from '../keys/keyring';
import type { ChunkDoc } from '../media/chunks';
import { chunkBinding } from '../media/chunks';
import { placeOf } from '../messages/seal-message';
import type { OriginalDoc } from '../retention/held-originals';
import { originalBinding } from '../retention/held-originals';
import type { StoredCollection } from './walk';

export interface SealedKind {
	collection: StoredCollection;
	/** For large documents: the one field to read when looking for old key versions. */
	versionField?: string;
	/** The key and binding of the sealed value at a field path of a document. */
	sealOf(org: Org, snapshot: DocumentSnapshot, field: string[]): { scope: KeyScope; binding: Binding };
}

const parentIdOf = (ref: DocumentReference) => ref.parent.parent?.id ?? '';

/** Every collection that holds values sealed under the organisation key. */
export const SEALED_KINDS: SealedKind[] = [
	{
		collection: 'messages',
		sealOf(org, snapshot, [field, memberId]) {
			const conversationId = parentIdOf(snapshot.ref);
			const place = placeOf(org, { ...(snapshot.data() as MessageDoc), id: snapshot.id, conversationId });
			return {
				scope: `conversation:${conversationId}`,
				binding: messageBinding(place, field === 'reactions' ? `reaction:${memberId}` : 'body')
			};
		}
	},
	{
		collection: 'conversations',
		sealOf(org, snapshot) {
			const { preview } = snapshot.data() as ConversationDoc;
			if (!preview) throw new UnverifiedError();
			const place = placeOf(org, { ...preview, id: preview.messageId, conversationId: snapshot.id });
			return { scope: `conversation:${snapshot.id}`, binding: messageBinding(place, 'preview') };
		}
	},
	{
		collection: 'originals',
		sealOf(org, snapshot) {
			const original = snapshot.data() as OriginalDoc;
			return { scope: `conversation:${original.conversationId}`, binding: originalBinding(org, snapshot.id, original) };
		}
	},
	{
		collection: 'inbox',
		sealOf(org, snapshot) {
			const entry = snapshot.data() as InboxEntryDoc;
			return { scope: `conversation:${entry.conversationId}`, binding: pushBinding(org.id, entry) };
		}
	},
	{
		collection: 'webhooks',
		sealOf: (org, _snapshot, [field]) => ({ scope: 'integrations', binding: webhookBinding(org, field === 'url' ? 'url' : 'secret') })
	},
	{
		collection: 'chunks',
		versionField: 'sealed.keyVersion',
		sealOf(org, snapshot) {
			const chunk = snapshot.data() as ChunkDoc;
			return { scope: chunk.scope, binding: chunkBinding(org, parentIdOf(snapshot.ref), chunk) };
		}
	}
];
