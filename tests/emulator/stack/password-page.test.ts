import { createOrganisation } from '@bim/server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { mailPrinter } from '../../../tools/local/mail-printer';
import { passwordPage } from '../../../tools/local/password-page';
import { backend } from '../../support/backend';
import { newEmail, signIn } from '../../support/people';

test('an invitation is printed once, and its link sets a password once', async () => {
	const server = createServer(passwordPage(backend.emulators)).listen(0, '127.0.0.1');
	await once(server, 'listening');
	onTestFinished(() => void server.close());
	const email = newEmail();
	await createOrganisation({ name: 'Quay Works', adminEmail: email, adminName: 'Ada' });

	const log = vi.spyOn(console, 'log').mockImplementation(() => {});
	const printMails = mailPrinter(backend.emulators, `http://127.0.0.1:${server.address().port}`);
	await printMails();
	await printMails();
	const lines = log.mock.calls.flat().filter((line) => line.includes(email));
	expect(lines).toHaveLength(1);

	const link = lines[0].split(' ').at(-1);
	const submit = async (password) => (await fetch(link, { method: 'POST', body: new URLSearchParams({ password }) })).status;
	expect(await (await fetch(link)).text()).toContain(email);
	expect(await submit('short')).toBe(400);
	expect(await submit('größer & länger')).toBe(200);
	expect(await submit('another password')).toBe(410);
	await expect(signIn(email, { password: 'größer & länger' })).resolves.toHaveProperty('memberId');
});
