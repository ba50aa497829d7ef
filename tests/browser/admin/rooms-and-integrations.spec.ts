import { verify } from '@octokit/webhooks-methods';
import { addColleague, newOrganisation } from '../../support/people';
import { startReceiver } from '../../support/receiver';
import { expect, test } from '../support/fixtures';
import { inConsole, onPhone } from './admin-surface';

/** Sends the request that a curl line describes. */
function runCurl(line) {
	const headers = [...line.matchAll(/-H '(.+?): (.+?)'/g)].map(([, name, value]) => [name, value]);
	return fetch(line.split(' ')[1], { method: 'POST', headers, body: line.match(/-d '(.+)'/)[1] });
}

async function manage(open) {
	const { admin: ada } = await newOrganisation();
	const [ben] = await Promise.all([addColleague(ada, 'Ben Ito'), addColleague(ada, 'Cleo Marsh')]);
	await ben.call('room.create', { name: 'Alerts', memberIds: [] });
	const admin = await open(ada);

	await test.step('renames a room of others, and changes who is in it', async () => {
		await admin.open('Rooms', 'Alerts');
		await admin.press('Rename');
		await admin.type({ 'Room name': 'On call' });
		await admin.press('Save');
		await admin.sees(/^Saved$/);
		await admin.press('Add members');
		await admin.page.getByRole('searchbox').fill('cleo');
		await admin.shown('Cleo Marsh').click();
		await admin.press('Add (1)');
		await expect(admin.button('Remove: Cleo Marsh')).toBeVisible();
		await admin.press('Remove: Ben Ito');
		await admin.answer('Remove Ben Ito from On call?', 'Remove');
		await admin.sees('Ben Ito is no longer in the room');
		expect((await ada.call('room.list', {})).items).toMatchObject([{ name: 'On call', ownerName: 'Cleo Marsh', memberCount: 1 }]);
	});

	await test.step('gets a key once, with a line that posts until the key is revoked', async () => {
		await admin.goTo('Integrations');
		await admin.press('New API key');
		await admin.type({ Label: 'Monitor' });
		await admin.press('Create key');
		await admin.press('Choose a room');
		await admin.pick('On call');
		await admin.sees('Room: On call');
		const line = await admin.shown(/^curl /).textContent();
		expect(await (await runCurl(line)).text()).toBe('ok');

		await admin.press('Done');
		await expect(admin.page.locator('body')).not.toContainText(line.match(/Bearer (.+?)'/)[1]);
		await admin.press('Revoke: Monitor');
		await admin.answer('Revoke Monitor?', 'Revoke');
		await admin.sees(/^Revoked$/);
		expect((await runCurl(line)).status).toBe(403);
	});

	await test.step('sets a webhook, whose test is signed with the secret shown', async () => {
		const receiver = await startReceiver();
		await admin.press('Set webhook');
		await admin.type({ 'Webhook URL': receiver.url });
		await admin.press('Save webhook');
		const secret = await admin.shown(/^[\w-]{40,}$/).textContent();
		await admin.press('Done');
		await admin.press('Send a test');
		await admin.sees(/^Delivered$/);
		receiver.close();
		const [{ raw, headers }] = receiver.deliveries;
		expect(await verify(secret, raw, headers['x-hub-signature-256'])).toBe(true);
	});

	await test.step('archives the room, and finds that in the audit log', async () => {
		await admin.open('Rooms', 'On call');
		await admin.press('Archive');
		await admin.answer('Archive On call?', 'Archive');
		await expect(admin.button('Unarchive')).toBeVisible();
		await admin.shown('Show in the audit log').click();
		await admin.sees('Ada Okafor archived the room On call');
		await admin.sees('Ada Okafor added Cleo Marsh to the room On call');
		await expect(admin.shown('the API key Monitor')).toBeHidden();
	});
}

test('an admin manages rooms and integrations in the console', ({ openConsole }) => manage(async (ada) => inConsole(await openConsole(ada))));

test('an admin manages rooms and integrations on a phone', ({ openPhone }) => manage(async (ada) => onPhone(await openPhone(ada))));
