import { requireBrowser } from '../common/programs';

/** Playwright's launch options: the installed Chromium, kept off the network, with a made-up microphone and camera. */
export const browserLaunchOptions = () => ({
	executablePath: requireBrowser(),
	args: [
		'--disable-background-networking',
		'--disable-component-update',
		'--disable-gpu',
		'--disable-quic',
		'--disable-sync',
		'--no-first-run',
		'--no-proxy-server',
		'--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
		'--use-fake-device-for-media-stream',
		'--use-fake-ui-for-media-stream'
	]
});
