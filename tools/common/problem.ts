/** A failure that the person running the command can put right. It is shown as its message alone. */
export class Problem extends Error {}

/** Runs a command's body and exits with the code that it gives. */
export async function runCommand(body: () => Promise<number | undefined | void>): Promise<never> {
	try {
		process.exit((await body()) ?? 0);
	} catch (error) {
		console.error(error instanceof Problem ? error.message : error);
		process.exit(1);
	}
}
