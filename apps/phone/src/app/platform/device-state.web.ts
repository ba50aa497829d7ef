import type { Stop } from '@bim/client';

const watcher =
	(target: EventTarget, events: string[], read: () => boolean) =>
	(onChange: (value: boolean) => void): Stop => {
		const watching = new AbortController();
		for (const event of events) target.addEventListener(event, () => onChange(read()), { signal: watching.signal });
		onChange(read());
		return () => watching.abort();
	};

// In Chromium NetInfo listens only for changes of connection quality, which can miss a return from offline.
export const watchNetwork = watcher(window, ['online', 'offline'], () => navigator.onLine);

export const watchForeground = watcher(document, ['visibilitychange'], () => document.visibilityState === 'visible');
