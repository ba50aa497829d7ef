import { Refusal } from '@bim/domain';
import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { Dismissed } from '../desk/prompts';
import { bulkCommands } from './bulk-commands';
import { memberCommands } from './member-commands';

const memberOf = (details = {}) => ({
	id: 'ben',
	email: 'ben@example.com',
	displayName: 'Ben',
	departmentId: 'sales',
	role: 'member',
	status: 'active',
	invitationSentAt: 1,
	invitationError: null,
	lastSignInAt: 2,
	...details
});

const deskOf = (parts = {}) => ({
	myId: 'ada',
	departments: [],
	call: vi.fn(async () => ({})),
	ask: vi.fn(async () => 'yes'),
	notices: { success: vi.fn(), error: vi.fn() },
	...parts
});

const run = (commands, label) => commands.find((command) => command.label === label).run();

test.each([
	[{ status: 'invited' }, ['Edit', 'Change e-mail', 'Place legal hold', 'Resend invitation', 'Suspend', 'Cancel invitation']],
	[{ status: 'active' }, ['Edit', 'Change e-mail', 'Place legal hold', 'Suspend', 'Remove']],
	[{ status: 'active', invitationSentAt: 3 }, ['Edit', 'Change e-mail', 'Place legal hold', 'Resend invitation', 'Suspend', 'Remove']],
	[
		{ status: 'suspended', pendingEmail: 'b@example.org', hold: {} },
		['Edit', 'Withdraw e-mail change', 'Release legal hold', 'Reactivate', 'Remove']
	],
	[{ status: 'removed' }, ['Place legal hold', 'Add again']],
	[{ status: 'removed', email: '' }, ['Place legal hold']]
])('a member who is %j is offered %j', (details, labels) => {
	expect(memberCommands(deskOf(), memberOf(details)).map(({ label }) => label)).toEqual(labels);
});

test('backing out of any destructive command calls nothing and says nothing', async () => {
	const desk = deskOf({ ask: vi.fn().mockRejectedValue(new Dismissed()) });
	const commands = [memberOf({ hold: {} }), memberOf({ status: 'invited' })].flatMap((member) => memberCommands(desk, member));
	for (const command of commands.filter(({ destructive }) => destructive)) await command.run();

	expect(desk.ask).toHaveBeenCalledTimes(5);
	expect(desk.call).not.toHaveBeenCalled();
	expect(desk.notices.error).not.toHaveBeenCalled();
});

test("ending one's own access is spelled out, and a refusal is shown", async () => {
	const desk = deskOf({ call: vi.fn().mockRejectedValue(new Refusal('conflict', 'Not the last admin.')) });
	await run(memberCommands(desk, memberOf({ id: 'ada' })), 'Suspend');

	expect(desk.ask.mock.lastCall[0].message).toContain('your own access');
	expect(desk.notices.error).toHaveBeenCalledWith('Not the last admin.');
	expect(desk.notices.success).not.toHaveBeenCalled();
});

test('an edit sends only what was changed', async () => {
	const desk = deskOf({ fill: (form) => form.submit({ ...form.initial, departmentId: '' }) });
	await run(memberCommands(desk, memberOf()), 'Edit');
	expect(desk.call.mock.calls).toEqual([['member.update', { memberId: 'ben', departmentId: null }]]);
});

test('a bulk change takes the members it suits, in steps, and accounts for every one', async () => {
	const invited = range(120).map((number) => memberOf({ id: `m${number}`, displayName: `Person ${number}`, status: 'invited' }));
	const refuseMost = async (_action, { memberIds }) => ({
		changed: 1,
		refused: memberIds.slice(1).map((memberId) => ({ memberId, message: 'No quota.' }))
	});
	const desk = deskOf({ call: vi.fn(refuseMost) });
	const watcher = { onProgress: vi.fn(), onDone: vi.fn() };
	await run(bulkCommands(desk, [memberOf(), ...invited], watcher), 'Send invitations');

	expect(desk.call.mock.calls.flatMap(([, { memberIds }]) => memberIds)).toEqual(invited.map(({ id }) => id));
	expect(watcher.onProgress.mock.calls.map(([progress]) => progress?.done)).toEqual([0, 50, 100, undefined]);
	expect(desk.notices.success).toHaveBeenCalledWith('3 invitations were sent');
	expect(desk.ask.mock.lastCall[0]).toMatchObject({
		title: '117 members were left unchanged',
		message: expect.stringMatching(/^Person 1: No quota\.\n.*And 97 more\.$/s)
	});
});
