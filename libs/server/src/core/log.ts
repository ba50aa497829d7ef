/** Logs what failed and where, but never the error's message, which can quote a body, a key or a token. */
export function logFailure(what: string, error: unknown): void {
	if (!(error instanceof Error)) return console.error(`${what} failed.`);
	const code = 'code' in error ? ` (${String(error.code)})` : '';
	const frames = (error.stack ?? '').replace(error.message, '').split('\n').slice(1);
	console.error([`${what} failed with ${error.name}${code}.`, ...frames].join('\n'));
}
