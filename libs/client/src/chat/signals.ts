import type { Loaded, SignalDoc } from '@bim/domain';
import { signalsPath } from '@bim/domain';
import { collection, doc, limit, orderBy, query, serverTimestamp, setDoc } from 'firebase/firestore';
import type { DeviceLink } from '../database';
import { databaseOf, loadedFrom } from '../database';
import { watchDocument, watchQuery } from '../listen';

export type Signal = Loaded<SignalDoc>;

const WATCHED_SIGNALS = 5;

const signalsOf = (link: DeviceLink, conversationId: string) => collection(databaseOf(link), signalsPath(link.identity.orgId, conversationId));

export const ownSignalRef = (link: DeviceLink, conversationId: string) => doc(signalsOf(link, conversationId), link.identity.memberId);

/** In a direct conversation the partner's signal alone, so that one's own are not read back. In a room, those of whoever typed last. */
export function watchSignals(link: DeviceLink, conversationId: string, partnerId: string | undefined, onChange: (signals: Signal[]) => void) {
	const signals = signalsOf(link, conversationId);
	if (partnerId) return watchDocument<SignalDoc>(doc(signals, partnerId), (signal) => onChange(signal ? [signal] : []));
	return watchQuery(query(signals, orderBy('typingAt', 'desc'), limit(WATCHED_SIGNALS)), ({ docs }) => onChange(docs.map(loadedFrom<SignalDoc>)));
}

export const signalTyping = (link: DeviceLink, conversationId: string, isTyping: boolean) =>
	setDoc(ownSignalRef(link, conversationId), { typingAt: isTyping ? serverTimestamp() : null }, { merge: true });
