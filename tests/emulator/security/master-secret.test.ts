import { backUp, createOrganisation, MASTER_SECRET_NAME, newMasterSecret, Org, restore, rotateMasterSecret, sweep, verifyAudit } from '@bim/server';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { expect, it, vi } from 'vitest';
import { freshKeyring } from '../../../libs/server/src/keys/keyring';
import { bim } from '../../support/bim';
import { newEmail } from '../../support/people';

const holdSecrets = (...secrets) => vi.stubEnv(MASTER_SECRET_NAME, secrets.join(','));

it('moves every organisation to a new master secret, but not before the functions hold it, and an older backup follows', async () => {
	// A rotation reaches all of a project's organisations, so it gets a project of its own, where this process plays the functions.
	const project = `demo-secret-${randomUUID().slice(0, 8)}`;
	vi.stubEnv('GCLOUD_PROJECT', project);
	const older = newMasterSecret();
	holdSecrets(older);
	const orgs = [];
	for (const name of ['One', 'Two']) orgs.push(new Org((await createOrganisation({ name, adminEmail: newEmail(), adminName: 'Ada' })).orgId));
	const openKeys = () => Promise.all(orgs.map(async (org) => (await freshKeyring(org)).exportKeysFor('avatars')));
	const keys = await openKeys();
	const backup = await Readable.from(backUp(orgs[0])).toArray();
	const goBack = () => restore(() => Readable.from(backup).iterator(), { replace: true });
	await sweep();
	const { stdout: newer } = await bim(['secret', 'generate']);

	await expect(rotateMasterSecret()).rejects.toThrow('the new secret, a comma, and the old secret');
	holdSecrets(newer, newMasterSecret());
	await expect(rotateMasterSecret()).rejects.toThrow('is not the one that this data was sealed under');
	holdSecrets(newer, older);
	await expect(rotateMasterSecret()).rejects.toThrow('The functions do not hold the new secret yet');
	expect(await openKeys()).toEqual(keys);

	await sweep();
	expect(await bim(['--project', project, 'secret', 'rotate'])).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('new secret: 2.') });
	expect(await rotateMasterSecret()).toEqual({ organisations: 2, rewrapped: 0 });

	holdSecrets(newer);
	expect(await openKeys()).toEqual(keys);
	expect(await verifyAudit(orgs[0], {})).toMatchObject({ checked: 4, fault: null });
	holdSecrets(older);
	await expect(openKeys()).rejects.toMatchObject({ reason: 'misconfigured' });

	holdSecrets(newer);
	await sweep();
	holdSecrets(older);
	await expect(goBack()).rejects.toThrow('The functions hold another master secret');
	holdSecrets(newer, older);
	await goBack();
	holdSecrets(newer);
	expect(await openKeys()).toEqual(keys);
});
