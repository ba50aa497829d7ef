import { isLoopback } from '../../../tools/offline/guard';

// When a connection drops, Firestore's SDK tries this image to see if the internet is up. The page's policy stops it.
const CONNECTIVITY_PROBE = '/images/cleardot.gif';

/** Adds to `faults` each uncaught error, breach of the content security policy and request past loopback. */
export function watchForFaults(context, faults) {
	const note = (fault) => fault.includes(CONNECTIVITY_PROBE) || faults.push(fault);

	context.on('weberror', (failure) => note(`Uncaught: ${failure.error().stack || failure.error().message}`));
	context.on('console', (message) => message.text().includes('Content Security Policy') && note(message.text()));
	context.on('request', (request) => {
		const { hostname } = new URL(request.url());
		if (hostname && !isLoopback(hostname)) note(`Request past loopback: ${request.url()}`);
	});
}
