import type { BackendConfig } from '@bim/domain';
import { BACKEND_META, functionsUrl } from '@bim/domain';
import { escape } from 'es-toolkit';

const FIREBASE_ORIGINS = ['identitytoolkit', 'securetoken', 'firestore'].map((service) => `https://${service}.googleapis.com`);

function serverOrigins(backend: BackendConfig): string[] {
	const { emulators } = backend;
	const services = emulators ? [emulators.auth, emulators.firestore].map((port) => `http://${emulators.host}:${port}`) : FIREBASE_ORIGINS;
	return [...services, new URL(functionsUrl(backend)).origin];
}

function contentSecurityPolicy(backend: BackendConfig): string {
	return [
		"default-src 'none'",
		"script-src 'self'",
		// React Native for Web writes its style sheets at run time.
		"style-src 'self' 'unsafe-inline'",
		"img-src 'self' blob: data:",
		'media-src blob: data:',
		"font-src 'self'",
		`connect-src 'self' blob: data: ${serverOrigins(backend).join(' ')}`,
		"base-uri 'none'",
		"form-action 'none'"
	].join('; ');
}

const CHARSET_AND_SETTINGS = /(<meta charset[^>]*>)(<!-- settings -->.*<!-- end of settings -->)?/is;

/** Tells a built page where its server is, and forbids it to reach any other. Earlier settings are replaced. */
export function withPageSettings(html: string, backend: BackendConfig): string {
	if (!CHARSET_AND_SETTINGS.test(html)) throw new Error('The page has no charset tag to put its settings after.');
	const settings = `<!-- settings -->
		<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy(backend)}" />
		<meta name="${BACKEND_META}" content="${escape(JSON.stringify(backend))}" />
		<meta name="referrer" content="strict-origin" />
		<!-- end of settings -->`;
	return html.replace(CHARSET_AND_SETTINGS, (_match, charset: string) => charset + settings);
}
