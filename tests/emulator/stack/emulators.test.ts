import { connectInMemory, disconnect } from '@bim/client';
import { functionsUrl } from '@bim/domain';
import { isEmulated } from '@bim/server';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { probesOf } from '../../../apps/cli/src/doctor/probes';
import { backend } from '../../support/backend';

test('the server library is pointed at the emulators', () => {
	expect(isEmulated()).toBe(true);
});

test('an unknown address is refused like a wrong password, as in a real project', async () => {
	const connection = connectInMemory(backend);
	await expect(signInWithEmailAndPassword(connection.auth, 'nobody@example.com', 'anything')).rejects.toMatchObject({
		code: 'auth/invalid-credential'
	});
	await disconnect(connection);
});

test('the bundled functions answer, and write to the log that tests read', async () => {
	const response = await fetch(`${functionsUrl(backend)}/api`, {
		method: 'POST',
		headers: { 'Content-Type': 'application/json' },
		body: JSON.stringify({ data: {} })
	});
	expect(await response.json()).toMatchObject({ error: { details: { reason: 'signedOut' } } });
	await expect.poll(() => readFile(process.env.BIM_EMULATOR_LOG, 'utf8')).toContain('Finished "us-central1-api"');
});

test("bim doctor's probes find nothing wrong with a sound backend", async () => {
	for (const [name, check] of probesOf(backend, ['https://chat.example.com'])) expect(await check(), name).toBeUndefined();
});
