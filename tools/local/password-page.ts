import { escape } from 'es-toolkit';
import type { IncomingMessage, RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { setPassword, unusedMails } from '../emulators/control';
import type { Ports } from '../emulators/ports';
import { framedPage } from './page-frame';

export const PASSWORD_ROUTE = '/set-password';

const SHORTEST_PASSWORD = 8;

const formPage = (email: string, isTooShort: boolean) =>
	framedPage(
		'Set your password',
		`<p>for ${escape(email)}</p>
		<form method="post">
			<input hidden autocomplete="username" value="${escape(email)}" />
			<label for="password">New password</label>
			<input id="password" name="password" type="password" autocomplete="new-password" aria-describedby="rule" minlength="${SHORTEST_PASSWORD}" required autofocus />
			<small id="rule" ${isTooShort ? 'role="alert"' : ''}>Use at least ${SHORTEST_PASSWORD} characters.</small>
			<button class="button">Save password</button>
		</form>`
	);

async function answer(ports: Ports, request: IncomingMessage): Promise<[status: number, html: string]> {
	const code = new URLSearchParams(request.url?.split('?')[1]).get('code');
	const mail = (await unusedMails(ports)).find(({ oobCode, requestType }) => oobCode === code && requestType === 'PASSWORD_RESET');
	if (!mail) {
		return [
			410,
			framedPage('This link no longer works', '<p>Ask for a new one when you sign in.</p><a class="button" href="/">Open the app</a>')
		];
	}
	if (request.method !== 'POST') return [200, formPage(mail.email, false)];

	const password = new URLSearchParams(await text(request)).get('password') ?? '';
	if (password.length < SHORTEST_PASSWORD) return [400, formPage(mail.email, true)];
	await setPassword(ports, mail, password);
	return [200, framedPage('Password saved', `<p>You can now sign in as ${escape(mail.email)}.</p><a class="button" href="/">Open the app</a>`)];
}

/** A real project's mails lead to Firebase's own page. The emulator has none, so this one takes its place. */
export const passwordPage =
	(ports: Ports): RequestListener =>
	async (request, response) => {
		const [status, html] = await answer(ports, request).catch(
			(error: Error) => [502, framedPage('The password was not saved', `<p>${escape(error.message)}</p>`)] as const
		);
		response.writeHead(status, { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store' }).end(html);
	};
