/** A failure that the person running the command can put right. It is shown as its message alone. */
export class Problem extends Error {}

const isUsageError = (error: unknown): error is Error => error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');

/** Runs a command's body and exits with the code that it gives. */
export async function runCommand(body: () => Promise<number | undefined | void>): Promise<never> {
	try {
		process.exit((await body()) ?? 0);
	} catch (error) {
		console.error(error instanceof Problem || isUsageError(error) ? error.message : error);
		process.exit(1);
	}
}
