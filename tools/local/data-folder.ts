import { newMasterSecret } from '@bim/server';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { writeSecret } from '../common/files';
import { ROOT } from '../common/paths';
import { Problem } from '../common/problem';

/** The local stack's lasting state: its master secret, and numbered exports of the emulators, of which the last counts. */
export class DataFolder {
	constructor(readonly path = resolveDataFolder()) {}

	private async snapshotNumbers(): Promise<number[]> {
		await mkdir(this.snapshot(''), { recursive: true, mode: 0o700 });
		return (await readdir(this.snapshot(''))).map(Number).filter(Number.isInteger);
	}

	private snapshot(name: number | string): string {
		return path.join(this.path, 'snapshots', String(name));
	}

	async latestSnapshot(): Promise<string | undefined> {
		const numbers = await this.snapshotNumbers();
		return numbers.length > 0 ? this.snapshot(Math.max(...numbers)) : undefined;
	}

	/** The earlier snapshots go only once the new one is whole, so a crash at any moment leaves one to start from. */
	async saveSnapshot(exportTo: (folder: string) => Promise<unknown>): Promise<void> {
		const earlier = await this.snapshotNumbers();
		const unfinished = this.snapshot('unfinished');
		await exportTo(unfinished);
		await rename(unfinished, this.snapshot(Math.max(0, ...earlier) + 1));
		for (const number of earlier) await rm(this.snapshot(number), { recursive: true });
	}

	async masterSecret(): Promise<string> {
		const file = path.join(this.path, 'master-secret');
		const secret = existsSync(file) ? (await readFile(file, 'utf8')).trim() : '';
		if (secret) return secret;
		if (await this.latestSnapshot()) {
			throw new Problem(`The saved data cannot be opened without ${file}: restore that file, or delete ${this.path} to start afresh.`);
		}
		await writeSecret(file, newMasterSecret());
		return this.masterSecret();
	}
}

const resolveDataFolder = () => path.resolve(ROOT, process.env.BIM_DATA_DIR ?? '.data');
