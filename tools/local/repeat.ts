import { delay } from 'es-toolkit';

/** Runs a task again and again with a pause between, until the signal aborts. A failure is reported and the task tried again. */
export async function repeat(what: string, pauseMs: number, signal: AbortSignal, task: () => Promise<unknown>): Promise<void> {
	while (!signal.aborted) {
		try {
			await delay(pauseMs, { signal });
			await task();
		} catch (error) {
			if (!signal.aborted) console.error(`${what} failed: ${(error as Error).message}`);
		}
	}
}
