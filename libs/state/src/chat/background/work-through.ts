import { SECOND_MS } from '@bim/domain';
import { selectIsOffline } from '../../account/device.slice';
import type { AppState, AppSyncContext } from '../../messenger/types';

const LONGEST_WAIT_MS = 30 * SECOND_MS;

interface Chore {
	selectDueIds: (state: AppState) => string[];
	/** Either takes its id off the due list or rejects. `restFor` keeps the id from being worked on again too soon. */
	work: (id: string, restFor: (waitMs: number) => void) => Promise<unknown>;
	atOnce?: number;
	selectIsPaused?: (state: AppState) => boolean;
}

/** Works on whatever the state says is due, in order. What fails waits longer each time, or until a pause ends. */
export function workThrough(context: AppSyncContext, { selectDueIds, work, atOnce = Infinity, selectIsPaused = selectIsOffline }: Chore): void {
	const { services, getState, onChange } = context;
	const running = new Set<string>();
	const waiting = new Map<string, ReturnType<typeof setTimeout>>();
	const failures = new Map<string, number>();

	function startDue() {
		if (services.signal.aborted || selectIsPaused(getState())) return;
		for (const id of selectDueIds(getState())) {
			if (running.size < atOnce && !running.has(id) && !waiting.has(id)) void run(id);
		}
	}

	function putOff(id: string, waitMs: number) {
		const resume = () => waiting.delete(id) && startDue();
		if (!services.signal.aborted) waiting.set(id, setTimeout(resume, Math.min(waitMs, LONGEST_WAIT_MS)));
	}

	async function run(id: string) {
		running.add(id);
		try {
			await work(id, (waitMs) => putOff(id, waitMs));
			failures.delete(id);
		} catch {
			const failed = failures.get(id) ?? 0;
			failures.set(id, failed + 1);
			putOff(id, SECOND_MS * 2 ** failed);
		}
		running.delete(id);
		startDue();
	}

	function endWaits() {
		for (const timer of waiting.values()) clearTimeout(timer);
		waiting.clear();
		failures.clear();
	}

	onChange(selectDueIds, startDue);
	onChange(selectIsPaused, () => {
		startDue();
		return endWaits;
	});
}
