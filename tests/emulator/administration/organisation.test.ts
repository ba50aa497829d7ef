import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { newEmail, newOrganisation } from '../../support/people';
import { auditTrail, expectRefusal, invite, seedMembers } from './scene';

test('setting up ticks off the checklist, and allowed domains bind new addresses', async () => {
	const { admin } = await newOrganisation();
	const checklist = async () => new Set(Object.values(await admin.call('org.checklist', {})));
	expect(await checklist()).toEqual(new Set([false]));

	await expectRefusal(admin.call('org.update', { timeZone: 'Mars/Olympus' }), 'invalid', { field: 'timeZone' });
	await admin.call('org.update', { name: 'Harbour Works', timeZone: 'Europe/Paris', welcomeText: ' ', allowedDomains: ['Example.com'] });
	expect((await auditTrail(admin, { action: 'org.update' }))[0].detail).toEqual({
		name: 'Harbour Works',
		before: { timeZone: 'UTC', allowedDomains: [] },
		after: { timeZone: 'Europe/Paris', allowedDomains: ['example.com'] }
	});

	const ivy = await invite(admin, { role: 'admin', departmentName: 'Sales' });
	await expectRefusal(invite(admin, { email: 'eve@notexample.com' }), 'invalid', { field: 'email' });
	await expectRefusal(admin.call('member.changeEmail', { ...ivy, email: 'ivy@example.org' }), 'invalid', { field: 'email' });
	await admin.call('policy.update', { requireAppLock: true });
	expect(await checklist()).toEqual(new Set([true]));
});

test('departments are case-blind, and take their members along when they go', async () => {
	const { org, admin } = await newOrganisation();
	const create = async (name) => (await admin.call('department.create', { name })).id;
	const sizes = async () => (await admin.call('department.list', {})).items.map(({ name, memberCount }) => [name, memberCount]);
	const [sales, field] = [await create('sales'), await create('Field')];

	await expectRefusal(create(' SALES '), 'conflict', { field: 'name' });
	await expectRefusal(admin.call('department.rename', { departmentId: field, name: 'Sales' }), 'conflict');
	await admin.call('department.rename', { departmentId: sales, name: 'Sales' });
	await invite(admin, { departmentName: 'SALES' });
	await seedMembers(
		org,
		range(401).map(() => ({ email: newEmail(), displayName: 'Field hand', departmentId: field }))
	);
	expect(await sizes()).toEqual([
		['Field', 401],
		['Sales', 1]
	]);

	await expectRefusal(admin.call('department.merge', { departmentId: field, intoId: field }), 'invalid', { field: 'intoId' });
	expect(await admin.call('department.merge', { departmentId: field, intoId: sales })).toEqual({ moved: 401 });
	expect(await sizes()).toEqual([['Sales', 402]]);
	expect(await auditTrail(admin, { action: 'department.move' })).toMatchObject([
		{ targetName: 'Field', detail: { after: { department: 'Sales' } } }
	]);
	await expectRefusal(invite(admin, { departmentId: field }), 'invalid', { field: 'departmentId' });

	expect(await admin.call('department.delete', { departmentId: sales })).toEqual({ moved: 402 });
	expect((await admin.call('member.list', { departmentId: sales })).items).toEqual([]);
	expect(await auditTrail(admin, { action: 'department.merge' })).toMatchObject([{ targetName: 'Field', detail: { into: 'Sales', moved: 401 } }]);
});
