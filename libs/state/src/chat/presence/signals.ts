import type { Signal, Stop } from '@bim/client';
import { signalTyping, watchSignals } from '@bim/client';
import { LIMITS, SECOND_MS } from '@bim/domain';
import { isEqual, noop } from 'es-toolkit';
import { selectIsOffline } from '../../account/device.slice';
import type { AppSync, AppThunk } from '../../messenger/types';
import { perSignIn } from '../background/per-sign-in';
import { whileListed } from '../background/react-to-each';
import { serverNow } from '../background/selectors';
import { selectPartnerId } from '../list/chat-selectors';
import { selectConversation } from '../list/chats.slice';
import { selectOpenChatIds } from '../view/view-selectors';
import { selectPartnerReadAt, selectTypingIds, viewChanged } from '../view/views.slice';

const SIGNAL_EVERY_MS = 3 * SECOND_MS;
const SIGNAL_LASTS_MS = 2 * SIGNAL_EVERY_MS;

/** When this device last signalled typing, by conversation id. */
const lastSignalsOf = perSignIn(() => new Map<string, number>());

/** Call it at every keystroke. Nothing is signalled in a large room, where each signal would be read by everyone. */
export function noteTyping(conversationId: string): AppThunk {
	return (_dispatch, getState, services) => {
		const lastSignals = lastSignalsOf(services);
		const isDue = Date.now() - (lastSignals.get(conversationId) ?? 0) >= SIGNAL_EVERY_MS;
		const memberCount = selectConversation(getState(), conversationId)?.memberIds.length ?? Infinity;
		if (!isDue || memberCount > LIMITS.smallRoomMembers || selectIsOffline(getState())) return;
		lastSignals.set(conversationId, Date.now());
		signalTyping(services, conversationId, true).catch(noop);
	};
}

export function stopTyping(conversationId: string): AppThunk {
	return (_dispatch, _getState, services) => {
		if (lastSignalsOf(services).delete(conversationId)) signalTyping(services, conversationId, false).catch(noop);
	};
}

function followSignals(id: string): AppThunk<Stop> {
	return (dispatch, getState, services) => {
		const partnerId = selectPartnerId(getState(), id);
		let expiry: ReturnType<typeof setTimeout> | undefined;

		function showTyping(signals: Signal[]) {
			const timeLeft = ({ typingAt }: Signal) => (typingAt ?? 0) + SIGNAL_LASTS_MS - serverNow(getState());
			const typing = signals.filter((signal) => timeLeft(signal) > 0);
			const typingIds = typing.map((signal) => signal.id).sort();
			if (!isEqual(typingIds, selectTypingIds(getState(), id))) dispatch(viewChanged({ id, changes: { typingIds } }));

			clearTimeout(expiry);
			if (typing.length > 0) expiry = setTimeout(() => showTyping(typing), Math.min(...typing.map(timeLeft)));
		}

		const stop = watchSignals(services, id, partnerId, (signals) => {
			const others = signals.filter((signal) => signal.id !== services.identity.memberId);
			const partnerReadAt = (partnerId && others[0]?.readAt) || 0;
			if (partnerReadAt !== selectPartnerReadAt(getState(), id)) dispatch(viewChanged({ id, changes: { partnerReadAt } }));
			showTyping(others);
		});
		return () => {
			stop();
			clearTimeout(expiry);
		};
	};
}

/** Shows who is typing in an open conversation, and how far the partner of a direct one has read. */
export const signalsSync: AppSync = (context) => whileListed(context, selectOpenChatIds, (id) => context.dispatch(followSignals(id)));
