import { Refusal, SECOND_MS } from '@bim/domain';
import { applicationDefault } from 'firebase-admin/app';
import { firebaseApp } from '../core/firebase';

const SERVICE = 'identitytoolkit.googleapis.com';
const TIMEOUT_MS = 20 * SECOND_MS;
const QUOTA_ERRORS = /QUOTA_EXCEEDED|RESET_PASSWORD_EXCEED_LIMIT|TOO_MANY_ATTEMPTS|RESOURCE_EXHAUSTED/;

async function endpoint(): Promise<{ origin: string; accessToken: string }> {
	const emulator = process.env.FIREBASE_AUTH_EMULATOR_HOST;
	if (emulator) return { origin: `http://${emulator}/${SERVICE}`, accessToken: 'owner' };
	return { origin: `https://${SERVICE}`, accessToken: (await applicationDefault().getAccessToken()).access_token };
}

/** Has Firebase send its password-reset mail. The Admin SDK can only make the link, so this calls the REST API behind it. */
export async function sendResetMail(email: string): Promise<void> {
	const { origin, accessToken } = await endpoint();
	const quotaProject = process.env.GOOGLE_CLOUD_QUOTA_PROJECT;
	const response = await fetch(`${origin}/v1/projects/${firebaseApp().options.projectId}/accounts:sendOobCode`, {
		method: 'POST',
		headers: {
			Authorization: `Bearer ${accessToken}`,
			'Content-Type': 'application/json',
			...(quotaProject && { 'X-Goog-User-Project': quotaProject })
		},
		body: JSON.stringify({ requestType: 'PASSWORD_RESET', email }),
		signal: AbortSignal.timeout(TIMEOUT_MS)
	});
	const answer = await response.text();
	if (response.ok) return;
	if (QUOTA_ERRORS.test(answer)) throw new Refusal('rateLimited', "Firebase's mail quota is used up for now. Send the invitation again later.");
	throw Object.assign(new Error('Firebase refused to send a mail.'), { code: response.status });
}
