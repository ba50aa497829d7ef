import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

export async function writeText(file: string, text: string, mode?: number): Promise<void> {
	await mkdir(path.dirname(file), { recursive: true });
	await writeFile(file, text, { mode });
}

export const writeSecret = (file: string, text: string) => writeText(file, text, 0o600);

export const writeJson = (file: string, value: unknown) => writeText(file, `${JSON.stringify(value, null, 2)}\n`);

export const readJson = async <Value>(file: string) => JSON.parse(await readFile(file, 'utf8')) as Value;
