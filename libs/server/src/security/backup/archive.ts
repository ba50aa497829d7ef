import type { Sealed } from '@bim/domain';
import { idField, millisField, Refusal } from '@bim/domain';
import type { Binding } from '@bim/sealing';
import { openBytes, sealBytes, singleKey } from '@bim/sealing';
import { attempt } from 'es-toolkit';
import { randomBytes } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import * as z from 'zod';
import { unwrapKey, wrapKey } from '../../keys/master-secret';
import { KEY_BYTES, nodeCipherKey } from '../../keys/node-cipher';

/*
 * A backup is lines of JSON. The first is a header with the file's own key, wrapped by the master secret. Each of the others is
 * a gzipped frame, sealed to its position. An empty frame ends the file, so one that is cut short, reordered or spliced is noticed.
 */

const BACKUP_FORMAT = 1;

const sealedLine = z.object({ format: z.int(), keyVersion: z.int(), data: z.string() }) satisfies z.ZodType<Sealed>;
const headerLine = z.object({ backupFormat: z.literal(BACKUP_FORMAT), orgId: idField, createdAt: millisField, key: sealedLine });

export interface BackupLabel {
	orgId: string;
	createdAt: number;
}

const bindingOf = ({ orgId, createdAt }: BackupLabel, part: number | 'key'): Binding => ['backup', BACKUP_FORMAT, orgId, createdAt, part];
const parseLine = <Line>(schema: z.ZodType<Line>, line: string) => attempt(() => schema.parse(JSON.parse(line)))[1];
const damaged = () => new Refusal('invalid', 'This backup is damaged or incomplete.');

export async function* sealArchive(label: BackupLabel, frames: AsyncIterable<string>): AsyncGenerator<string> {
	const rawKey = randomBytes(KEY_BYTES);
	yield `${JSON.stringify({ backupFormat: BACKUP_FORMAT, ...label, key: await wrapKey(bindingOf(label, 'key'), rawKey) })}\n`;

	let position = 0;
	const lineOf = async (frame: string) => {
		const sealed = await sealBytes(singleKey(nodeCipherKey(rawKey)), bindingOf(label, position++), gzipSync(frame, { level: 1 }));
		return `${JSON.stringify({ ...sealed, data: Buffer.from(sealed.data).toString('base64') })}\n`;
	};
	for await (const frame of frames) yield await lineOf(frame);
	yield await lineOf('');
}

async function* openFrames(label: BackupLabel, rawKey: Buffer, lines: AsyncIterable<string>): AsyncGenerator<string> {
	let position = 0;
	for await (const line of lines) {
		const sealed = parseLine(sealedLine, line);
		if (!sealed) break;
		const bytes = { ...sealed, data: Buffer.from(sealed.data, 'base64') };
		const opened = await openBytes(singleKey(nodeCipherKey(rawKey)), bindingOf(label, position++), bytes).catch(() => null);
		if (!opened) break;

		const frame = gunzipSync(opened).toString();
		if (frame === '') return;
		yield frame;
	}
	throw damaged();
}

export async function openArchive(lines: AsyncIterableIterator<string>): Promise<BackupLabel & { frames: AsyncIterable<string> }> {
	const header = parseLine(headerLine, String((await lines.next()).value));
	if (!header) throw new Refusal('invalid', 'This is not a backup that this release can read.');

	const label = { orgId: header.orgId, createdAt: header.createdAt };
	return { ...label, frames: openFrames(label, await unwrapKey(bindingOf(label, 'key'), header.key), lines) };
}
