/** Ends a switch over a union, so that a new case breaks the build wherever it is unhandled. */
export function unreachable(value: never): never {
	throw new Error(`Unhandled case: ${String(value)}`);
}
