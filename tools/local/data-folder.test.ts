import { readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../tests/support/scratch-folder';
import { writeText } from '../common/files';
import { DataFolder } from './data-folder';

const exporting = (text) => (folder) => writeText(path.join(folder, 'data'), text);
const savedIn = async (data) => readFile(path.join(await data.latestSnapshot(), 'data'), 'utf8');

test('a save that dies half way leaves the one before it, and whole saves do not pile up', async () => {
	const data = new DataFolder(await scratchFolder());
	expect(await data.latestSnapshot()).toBeUndefined();
	for (let round = 1; round <= 11; round++) await data.saveSnapshot(exporting(`round ${round}`));

	await expect(data.saveSnapshot((folder) => exporting('half')(folder).then(() => Promise.reject(new Error('killed'))))).rejects.toThrow();
	expect(await savedIn(data)).toBe('round 11');

	await data.saveSnapshot(exporting('round 12'));
	expect(await savedIn(data)).toBe('round 12');
	expect(await readdir(path.join(data.path, 'snapshots'))).toHaveLength(1);
});

test('the master secret is made once, kept private, and never replaced under saved data', async () => {
	const data = new DataFolder(await scratchFolder());
	const file = path.join(data.path, 'master-secret');
	expect(await data.masterSecret()).toBe(await data.masterSecret());
	expect((await stat(file)).mode & 0o777).toBe(0o600);

	await data.saveSnapshot(exporting('sealed'));
	await rm(file);
	await expect(data.masterSecret()).rejects.toThrow('cannot be opened without');
});
