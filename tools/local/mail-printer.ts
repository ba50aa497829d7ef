import { unusedMails } from '../emulators/control';
import type { Ports } from '../emulators/ports';
import { PASSWORD_ROUTE } from './password-page';

/** Gives a task that prints each mail once. */
export function mailPrinter(ports: Ports, appUrl: string): () => Promise<void> {
	const printed = new Set<string>();
	return async () => {
		for (const { email, requestType, oobCode, oobLink } of await unusedMails(ports)) {
			if (printed.has(oobCode)) continue;
			printed.add(oobCode);
			const errand =
				requestType === 'PASSWORD_RESET'
					? `set a password at ${appUrl}${PASSWORD_ROUTE}?code=${oobCode}`
					: `confirm the address at ${oobLink}`;
			console.log(`Mail to ${email}: ${errand}`);
		}
	};
}
