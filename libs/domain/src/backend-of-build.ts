import type { BackendConfig } from './backend-config';
import { backendConfigSchema } from './backend-config';

/** A web build names its server in this meta tag, beside the content security policy that allows it. */
export const BACKEND_META = 'bim-backend';

/** Reads the settings built into an app. Unless a build was asked for as `local` it is a release, which speaks only HTTPS. */
export function backendOfBuild(backendJson: string | undefined, buildKind: string | undefined): BackendConfig {
	if (!backendJson) throw new Error('This build names no server. Build it with `npm start` or `npm run package`.');
	const backend = backendConfigSchema.parse(JSON.parse(backendJson));
	if (backend.emulators && buildKind !== 'local') throw new Error('A release build cannot use the emulators, which have no TLS.');
	return backend;
}
