/** Resolves at Ctrl-C, `kill` or a closed terminal. Later signals are ignored, so that the command can finish stopping. */
export function untilInterrupted(): Promise<void> {
	return new Promise((resolve) => {
		for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
	});
}
