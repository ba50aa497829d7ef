import { execa } from 'execa';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../tests/support/scratch-folder';
import { prepareLoopbackGuard } from './loopback-guard';

test('a refusal fails the run even when the process swallows it', async () => {
	const guard = await prepareLoopbackGuard(await scratchFolder());
	await guard.verify();

	// Beneath the guard, looking up is replaced by nothing, so this asks no server whatever the guard does.
	const script = `dns.lookup = () => {}; require(${JSON.stringify(guard.preload)}); dns.lookup('hooks.example', () => {});`;
	await execa(process.execPath, ['-e', script]);
	await expect(guard.verify()).rejects.toThrow('Refused to reach hooks.example');
});

test('its environment loads the guard into a new process', async () => {
	const guard = await prepareLoopbackGuard(await scratchFolder());
	const { stdout } = await execa(process.execPath, ['-p', 'Object.keys(require.cache).join()'], { env: guard.environment });
	expect(stdout).toContain(guard.preload);
});
