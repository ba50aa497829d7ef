import { connectInMemory, disconnect } from '@bim/client';
import { confirmPasswordReset } from 'firebase/auth';
import { backend } from './backend';

export const PASSWORD = 'correct horse battery';

/** The unused mails that Firebase Authentication has sent to an address, oldest first. */
export async function mailsTo(email) {
	const { host, auth } = backend.emulators;
	const response = await fetch(`http://${host}:${auth}/emulator/v1/projects/${backend.projectId}/oobCodes`);
	const { oobCodes } = await response.json();
	return oobCodes.filter((mail) => mail.email === email);
}

/** Follows the newest invitation or reset mail. */
export async function setPasswordFromMail(email, password = PASSWORD) {
	const mail = (await mailsTo(email)).findLast(({ requestType }) => requestType === 'PASSWORD_RESET');
	if (!mail) throw new Error(`No invitation or reset mail has reached ${email}.`);
	const connection = connectInMemory(backend);
	await confirmPasswordReset(connection.auth, mail.oobCode, password);
	await disconnect(connection);
}
