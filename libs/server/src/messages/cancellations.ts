import type { StoredTime } from '@bim/domain';
import { DAY_MS } from '@bim/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { deleteSome } from '../core/delete-some';
import type { Org } from '../core/org';
import type { Actor } from '../core/subject';

/** `cancellations/{senderId}-{messageId}`: stops a send that is still on its way. */
interface CancellationDoc {
	at: StoredTime;
}

const cancellations = (org: Org) => org.collection<CancellationDoc>('cancellations');

export const cancellationRef = ({ org, actorId }: Actor, messageId: string) => cancellations(org).doc(`${actorId}-${messageId}`);

/** No request stays on its way for a day. */
export const sweepCancellations = (org: Org) => deleteSome(cancellations(org).where('at', '<', Timestamp.fromMillis(Date.now() - DAY_MS)));
