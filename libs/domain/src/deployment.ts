import * as z from 'zod';
import type { BackendConfig } from './backend-config';
import { backendConfigSchema, isDemoProject } from './backend-config';
import { Refusal } from './refusal';

export const DEPLOYMENT_FILE = 'bim.config.json';

const { projectId, region, forceLongPolling } = backendConfigSchema.shape;
const httpsUrlField = z.url({ protocol: /^https$/, error: 'Enter a full address, starting with https://.' });

const deploymentSchema = z.strictObject({
	projectId: projectId.refine((id) => !isDemoProject(id), 'A demo project exists only in the emulators.'),
	apiKey: z.string().regex(/^AIza[\w-]{35}$/, 'Copy the API key of the Firebase web app, which starts with AIza.'),
	region,
	forceLongPolling,
	appUrl: httpsUrlField,
	consoleUrl: httpsUrlField,
	minInstances: z.int().min(0).max(50).default(0),
	appId: z
		.string()
		.regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'Enter an id such as com.example.chat.')
		.optional(),
	androidMapsKey: z
		.string()
		.regex(/^[\w-]+$/)
		.optional()
});

/** The one file that points everything at a real project. It has no way to name an emulator or a plain HTTP address. */
export type Deployment = z.output<typeof deploymentSchema>;

export const backendOf = (deployment: Deployment): BackendConfig => backendConfigSchema.parse(deployment);

export const webOriginsOf = ({ appUrl, consoleUrl }: Deployment) => [appUrl, consoleUrl].map((url) => new URL(url).origin);

function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch (error) {
		throw new Refusal('misconfigured', `The configuration is not JSON: ${(error as Error).message}`);
	}
}

/** Throws a refusal that names every field at fault. */
export function readDeployment(text: string): Deployment {
	const { data, error } = deploymentSchema.safeParse(parseJson(text), {
		error: ({ input }) => (input === undefined ? 'This is needed.' : undefined)
	});
	if (error) {
		const faults = error.issues.map(({ path, message }) => `  ${[...path, message].join(': ')}`);
		throw new Refusal('misconfigured', ['The configuration has mistakes:', ...faults].join('\n'));
	}
	const [appOrigin, consoleOrigin] = webOriginsOf(data);
	if (appOrigin === consoleOrigin) {
		throw new Refusal('misconfigured', 'appUrl and consoleUrl need different host names, or the two would share one sign-in in a browser.');
	}
	return data;
}
