import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleForNode } from '../bundle/node-bundle';
import { writeText } from '../common/files';
import { Problem } from '../common/problem';

export interface LoopbackGuard {
	preload: string;
	/** Guards a Node process and all its descendants. */
	environment: { NODE_OPTIONS: string };
	/** Rejects if any guarded process tried to leave this machine, even one that swallowed the error. */
	verify: () => Promise<void>;
}

export async function prepareLoopbackGuard(folder: string): Promise<LoopbackGuard> {
	const preload = path.join(folder, 'loopback-guard.cjs');
	const refusalsFile = path.join(folder, 'refusals.log');
	await writeText(refusalsFile, '');
	await bundleForNode('tools/offline/preload.ts', preload, { define: { REFUSALS_FILE: JSON.stringify(refusalsFile) } });
	return {
		preload,
		environment: { NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require ${JSON.stringify(preload)}` },
		async verify() {
			const refusals = await readFile(refusalsFile, 'utf8');
			if (refusals) throw new Problem(`${refusals}\nA process tried to reach past loopback.`);
		}
	};
}
