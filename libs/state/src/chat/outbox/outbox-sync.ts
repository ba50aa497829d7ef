import type { Call } from '@bim/client';
import { LIMITS, MEDIA_KINDS, Refusal, SECOND_MS } from '@bim/domain';
import { uniqBy } from 'es-toolkit';
import { selectHasNetwork } from '../../account/device.slice';
import { failureOf } from '../../core/failure';
import { uploadMedia } from '../../media/transfers';
import type { AppState, AppSync, AppThunk } from '../../messenger/types';
import { whileListed } from '../background/react-to-each';
import { createListSelector } from '../background/selectors';
import { workThrough } from '../background/work-through';
import { settledUpTo } from '../history/catch-up';
import { selectHistories } from '../history/histories.slice';
import type { History } from '../history/history';
import { messageIn } from '../history/history';
import { abandonEntry, checkEntry, nextPlace, removeEntry, restoreOutbox, saveEntry } from './outbox-storage';
import type { OutboxEntry } from './outbox.slice';
import { selectEntries, selectEntry } from './outbox.slice';
import type { OutgoingMessage } from './send';

const ATTEMPT_TIMEOUT_MS = 20 * SECOND_MS;
const UPLOADS_AT_ONCE = 2;

const idsOf = (entries: OutboxEntry[]) => entries.map(({ id }) => id);
const isWaiting = ({ message, isCancelled }: OutboxEntry) => message.status === 'sending' && !isCancelled;

/** The first in line of each conversation. A file joins the line once it is uploaded, so it never holds up later text. */
const selectNextIds = createListSelector([selectEntries], (entries) => {
	const inLine = entries.filter((entry) => isWaiting(entry) && !entry.needsUpload);
	return idsOf(uniqBy(inLine, ({ message }) => message.conversationId));
});
const selectUploadIds = createListSelector([selectEntries, selectHasNetwork], (entries, hasNetwork) =>
	idsOf(entries.filter((entry) => hasNetwork && isWaiting(entry) && entry.needsUpload))
);
const selectCancelledIds = createListSelector([selectEntries], (entries) => idsOf(entries.filter(({ isCancelled }) => isCancelled)));

/** This is also how a lost reply heals: the message is in the history, whatever its entry believes. */
function hasComeBack({ id, message, isCancelled }: OutboxEntry, history: History | undefined): boolean {
	if (!history || isCancelled) return false;
	return messageIn(history, id) !== undefined || (message.status === 'sent' && message.createdAt < settledUpTo(history));
}

const selectReturnedIds = createListSelector([selectEntries, selectHistories], (entries, histories) =>
	idsOf(entries.filter((entry) => hasComeBack(entry, histories[entry.message.conversationId])))
);

function afterFailure(entry: OutboxEntry, error: unknown, hasNetwork: boolean): OutboxEntry {
	const attempts = entry.attempts + Number(hasNetwork);
	const hasFailed = error instanceof Refusal || attempts >= LIMITS.sendAttempts;
	return { ...entry, attempts, message: hasFailed ? { ...entry.message, status: 'failed', failure: failureOf(error) } : entry.message };
}

/** Makes one attempt and records how it went, unless the entry was cancelled or came back meanwhile. Rejects when another is due. */
function attempt(id: string, step: (entry: OutboxEntry) => Promise<OutboxEntry>): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const entry = await dispatch(checkEntry(id));
		if (!entry || !isWaiting(entry)) return;
		const record = (outcome: OutboxEntry) => selectEntry(getState(), id) === entry && dispatch(saveEntry(outcome));
		try {
			await record(await step(entry));
		} catch (error) {
			const outcome = afterFailure(entry, error, selectHasNetwork(getState()));
			await record(outcome);
			if (isWaiting(outcome)) throw error;
		}
	};
}

async function deliver(call: Call, entry: OutboxEntry): Promise<OutboxEntry> {
	const { id, conversationId, kind, body } = entry.message;
	const { createdAt } = entry.forwardOf
		? await call('message.forward', { id, conversationId, from: entry.forwardOf })
		: await call('message.send', { ...body, id, conversationId, kind: kind as OutgoingMessage['kind'] }, { timeout: ATTEMPT_TIMEOUT_MS });
	return { ...entry, message: { ...entry.message, status: 'sent', createdAt } };
}

/** Any attempt, by this tab or another, may have arrived or may yet, so the server is always told. */
function takeBack(id: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, { call }) => {
		const entry = selectEntry(getState(), id);
		if (!entry) return;
		try {
			await call('message.cancel', { conversationId: entry.message.conversationId, messageId: id }, { timeout: ATTEMPT_TIMEOUT_MS });
		} catch (error) {
			const { reason } = failureOf(error);
			if (reason !== 'forbidden' && reason !== 'readOnly') throw error;
		}
		dispatch(abandonEntry(entry));
	};
}

export const outboxSync: AppSync = (context) => {
	const { services, dispatch, getState, onChange } = context;
	const uploads = new Map<string, AbortController>();
	// Without a network no attempt is spent. With one they are, whether or not the server can be reached.
	const selectIsPaused = (state: AppState) => !selectHasNetwork(state);

	async function upload(entry: OutboxEntry): Promise<OutboxEntry> {
		const { conversationId, body } = entry.message;
		const kind = MEDIA_KINDS.find((candidate) => candidate === entry.message.kind);
		if (kind && body?.mediaId) await dispatch(uploadMedia({ mediaId: body.mediaId, kind, conversationId }, uploads.get(entry.id)?.signal));
		return { ...entry, needsUpload: false, attempts: 0, place: nextPlace(getState()) };
	}

	whileListed(context, selectUploadIds, (id) => {
		const life = new AbortController();
		uploads.set(id, life);
		return () => uploads.delete(id) && life.abort();
	});
	workThrough(context, { selectDueIds: selectUploadIds, selectIsPaused, atOnce: UPLOADS_AT_ONCE, work: (id) => dispatch(attempt(id, upload)) });
	workThrough(context, {
		selectDueIds: selectNextIds,
		selectIsPaused,
		work: (id) => dispatch(attempt(id, (entry) => deliver(services.call, entry)))
	});
	workThrough(context, { selectDueIds: selectCancelledIds, selectIsPaused, work: (id) => dispatch(takeBack(id)) });
	onChange(selectReturnedIds, (ids) => ids.forEach((id) => dispatch(removeEntry(id))));
	void dispatch(restoreOutbox());
};
