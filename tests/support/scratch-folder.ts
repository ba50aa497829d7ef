import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** An empty folder that lasts for one test. */
export async function scratchFolder(): Promise<string> {
	const folder = await mkdtemp(path.join(tmpdir(), 'bim test '));
	onTestFinished(() => rm(folder, { recursive: true }));
	return folder;
}
