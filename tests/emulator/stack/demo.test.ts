import { auth } from '@bim/server';
import { expect, test } from 'vitest';
import { DEMO_PASSWORD, emailOf } from '../../../tools/demo/company';
import { createDemo } from '../../../tools/demo/create-demo';
import { backend } from '../../support/backend';
import { signIn } from '../../support/people';

test('the demo organisation has departments, a dozen active members and busy rooms', { timeout: 240_000 }, async () => {
	// Emulators that are kept between runs may have it already.
	await auth()
		.getUserByEmail(emailOf('amara'))
		.catch(() => createDemo(backend));

	const admin = await signIn(emailOf('amara'), { password: DEMO_PASSWORD });
	expect((await admin.call('department.list', {})).items).toHaveLength(5);
	await expect.poll(() => admin.call('dashboard.get', { days: 7 })).toMatchObject({ users: 12, activeRooms: 4, media: 1, mood: 4.2 });
});

test('the demo organisation cannot be made in a real project', async () => {
	await expect(createDemo({ ...backend, emulators: undefined })).rejects.toThrow('only in the emulators');
});
