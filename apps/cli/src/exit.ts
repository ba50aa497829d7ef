import { Refusal } from '@bim/domain';
import { CommanderError } from 'commander';

export const EXIT_CODES = { failed: 1, usage: 2, faultFound: 3 } as const;

export function reportFailure(error: unknown): void {
	if (error instanceof CommanderError) {
		// Commander has printed its message or the help already.
		process.exitCode = error.exitCode === 0 ? 0 : EXIT_CODES.usage;
		return;
	}
	const [firstLine] = (error instanceof Error ? error.message : String(error)).split('\n');
	console.error(process.env.BIM_DEBUG && !(error instanceof Refusal) ? error : `error: ${firstLine}`);
	process.exitCode = EXIT_CODES.failed;
}

/** A reader such as `head` closes the pipe once it has seen enough, which is no failure. */
export function reportOutputFailure(error: NodeJS.ErrnoException): void {
	if (error.code !== 'EPIPE') reportFailure(error);
}
