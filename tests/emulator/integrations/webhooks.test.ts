import { functionsUrl, toLoaded } from '@bim/domain';
import { messageCreated } from '@bim/server';
import { verify } from '@octokit/webhooks-methods';
import { expect, it, onTestFinished } from 'vitest';
import { backend } from '../../support/backend';
import { addColleague, newOrganisation, sendText } from '../../support/people';
import { startReceiver } from '../../support/receiver';

async function organisationWithWebhook(answer) {
	const { org, admin } = await newOrganisation();
	const room = await admin.call('room.create', { name: 'Support', memberIds: [] });
	const receiver = await startReceiver(answer);
	onTestFinished(receiver.close);
	const { secret } = await admin.call('webhook.set', { url: receiver.url });
	const listed = async () => (await admin.call('webhook.get', {})).deliveries;
	return { org, admin, room, receiver, secret, listed };
}

/** Runs the trigger of each message again, as Cloud Functions may. */
async function repeatTriggers(org, conversationId) {
	const { docs } = await org.messages(conversationId).get();
	for (const snapshot of docs) await messageCreated(org, toLoaded(snapshot.id, snapshot.data()));
}

it('signs each event, and tells nothing of a direct message but ids, kind and time', async () => {
	const { admin, room, receiver, secret } = await organisationWithWebhook();

	const ben = await addColleague(admin, 'Ben Ito');
	const inRoom = await sendText(admin, room.id, 'Café at 10?');
	const direct = await admin.call('direct.open', { memberId: ben.memberId });
	const inPrivate = await sendText(admin, direct.id, 'About your salary');
	await expect.poll(() => receiver.deliveries.length).toBe(3);

	for (const { raw, headers } of receiver.deliveries) {
		expect(await verify(secret, raw, headers['x-hub-signature-256'])).toBe(true);
		expect(await verify('another secret', raw, headers['x-hub-signature-256'])).toBe(false);
	}
	const about = (id) => receiver.deliveries.find(({ data }) => data.id === id);
	expect(about(ben.memberId)).toMatchObject({ event: 'member.added', data: { email: ben.email, displayName: 'Ben Ito' } });
	expect(about(inRoom.id)).toMatchObject({
		event: 'message.created',
		data: { conversationId: room.id, text: 'Café at 10?', senderName: 'Ada Okafor' }
	});
	expect(Object.keys(about(inPrivate.id).data).sort()).toEqual(['conversationId', 'conversationType', 'createdAt', 'id', 'kind']);
	expect(about(inPrivate.id).raw).not.toMatch(new RegExp(`${admin.memberId}|${ben.memberId}`));
});

it('retries 3 times under one id, then shows the failure', async () => {
	const { admin, receiver, listed } = await organisationWithWebhook(async () => 400);

	const { id } = await admin.call('webhook.test', {});

	await expect.poll(listed).toMatchObject([{ id, event: 'ping', state: 'failed', attempts: 4, outcome: 'HTTP 400' }]);
	expect(receiver.deliveries.map((delivery) => delivery.id)).toEqual([id, id, id, id]);
});

it('delivers once when a trigger repeats, and does not loop when the receiver posts back', async () => {
	const replying = { url: '' };
	const { org, admin, room, listed } = await organisationWithWebhook(
		async () => (await fetch(replying.url, { method: 'POST', body: '{"text":"Noted"}' })).status
	);
	const { key } = await admin.call('key.create', { label: 'Echo' });
	replying.url = `${functionsUrl(backend)}/post/${room.id}/${key}`;

	await sendText(admin, room.id, 'Anyone there?');
	await expect.poll(listed).toMatchObject([{ state: 'delivered', attempts: 1 }]);
	await repeatTriggers(org, room.id);

	expect(await listed()).toHaveLength(1);
});

it('audits changes without the path of the address, and stops when removed', async () => {
	const { org, admin, room, receiver, listed } = await organisationWithWebhook();
	await expect(admin.call('webhook.set', { url: 'http://hooks.example.com' })).rejects.toMatchObject({ reason: 'invalid', field: 'url' });

	await admin.call('webhook.remove', {});
	await sendText(admin, room.id, 'Just us now');
	await repeatTriggers(org, room.id);

	expect(await listed()).toEqual([]);
	const { items } = await admin.call('audit.list', { action: 'webhook.remove' });
	expect(items).toMatchObject([{ detail: { before: { url: new URL(receiver.url).origin }, after: { url: null } } }]);
});
