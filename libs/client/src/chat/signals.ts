import type { Loaded, SignalDoc } from '@bim/domain';
import { signalsPath } from '@bim/domain';
import { collection, doc, limit, orderBy, query, serverTimestamp, setDoc } from 'firebase/firestore';
import type { DeviceLink } from '../database';
import { databaseOf, loadedFrom } from '../database';
import { watchQuery } from '../listen';
import type { Conversation } from './conversations';

export type Signal = Loaded<SignalDoc>;

const WATCHED_SIGNALS = 5;

const signalsOf = (link: DeviceLink, conversationId: string) => collection(databaseOf(link), signalsPath(link.identity.orgId, conversationId));

export const ownSignalRef = (link: DeviceLink, conversationId: string) => doc(signalsOf(link, conversationId), link.identity.memberId);

/** Both people's signals in a direct conversation; in a room, those of whoever typed last. */
export function watchSignals(link: DeviceLink, { id, type }: Pick<Conversation, 'id' | 'type'>, onChange: (signals: Signal[]) => void) {
	const order = type === 'room' ? [orderBy('typingAt', 'desc')] : [];
	return watchQuery(query(signalsOf(link, id), ...order, limit(WATCHED_SIGNALS)), ({ docs }) => onChange(docs.map(loadedFrom<SignalDoc>)));
}

export const signalTyping = (link: DeviceLink, conversationId: string, isTyping: boolean) =>
	setDoc(ownSignalRef(link, conversationId), { typingAt: isTyping ? serverTimestamp() : null }, { merge: true });
