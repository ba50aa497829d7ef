import * as z from 'zod';

const portField = z.int().min(1).max(65_535);

/** Firebase reserves this prefix for projects that exist only in the emulators. */
export const isDemoProject = (projectId: string) => projectId.startsWith('demo-');

/** Where an app finds its server. */
export const backendConfigSchema = z
	.object({
		projectId: z.string().regex(/^[a-z][a-z0-9-]{4,29}$/, 'This is not a Firebase project id.'),
		apiKey: z.string().min(1),
		region: z
			.string()
			.regex(/^[a-z]+-[a-z]+\d+$/, 'This is not a region such as europe-west1.')
			.default('us-central1'),
		forceLongPolling: z.boolean().default(false),
		emulators: z.object({ host: z.string(), auth: portField, firestore: portField, functions: portField }).optional()
	})
	.refine(({ projectId, emulators }) => isDemoProject(projectId) === Boolean(emulators), {
		path: ['emulators'],
		error: 'The emulators, which have no TLS, serve demo projects and nothing else.'
	});

export type BackendConfig = z.output<typeof backendConfigSchema>;

export function functionsUrl({ projectId, region, emulators }: BackendConfig): string {
	return emulators ? `http://${emulators.host}:${emulators.functions}/${projectId}/${region}` : `https://${region}-${projectId}.cloudfunctions.net`;
}
