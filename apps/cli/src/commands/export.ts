import { dateField, OPERATOR_ACTOR_ID, reasonField, Refusal } from '@bim/domain';
import type { Command } from 'commander';
import { memoize } from 'es-toolkit';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { checkedBy, typedPath } from '../arguments';
import { connectToOrg, orgOption } from '../connect';

interface ExportOptions {
	member: string;
	reason: string;
	out: string;
	from?: string;
	to?: string;
}

/** A folder that only its owner can read, and that remembers the SHA-256 of each file written to it. */
async function createFolder(folder: string) {
	await mkdir(path.join(folder, 'media'), { recursive: true, mode: 0o700 });
	const checksums: Record<string, string> = {};

	async function write(name: string, content: AsyncIterable<string | Uint8Array> | string[]): Promise<string> {
		const hash = createHash('sha256');
		async function* hashed() {
			for await (const piece of content) {
				hash.update(piece);
				yield piece;
			}
		}
		await writeFile(path.join(folder, name), hashed(), { mode: 0o600 });
		checksums[name] = hash.digest('hex');
		return name;
	}
	return { write, checksums };
}

async function exportMember({ member, reason, out, from, to }: ExportOptions, command: Command): Promise<void> {
	if (existsSync(out)) throw new Refusal('invalid', `${out} already exists. Name a new folder with --out.`);
	const { server, org } = await connectToOrg(command);
	const memberId = await server.findMemberId(org, member);
	const { scope, records } = await server.beginLegalExport({ org, actorId: OPERATOR_ACTOR_ID }, { memberId, reason, from, to });
	const folder = await createFolder(out);

	const unreadableMedia: string[] = [];
	const saveMedia = memoize(async (mediaId: string) => {
		const media = await server.readMedia(org, mediaId);
		const file = media && (await folder.write(`media/${mediaId}.${media.extension}`, media.content).catch(server.nullIfUnverified));
		if (!file) unreadableMedia.push(mediaId);
		return file;
	});

	let messages = 0;
	async function* lines() {
		for await (const record of records) {
			messages += 1;
			yield `${JSON.stringify({ ...record, file: record.body?.mediaId && (await saveMedia(record.body.mediaId)) })}\n`;
		}
	}
	await folder.write('messages.jsonl', lines());

	// Written last, so that an export which was cut short has none.
	const files = Object.keys(folder.checksums).length - 1;
	const manifest = { ...scope, exportedAt: new Date(), messages, files, unreadableMedia, sha256: folder.checksums };
	await folder.write('manifest.json', [`${JSON.stringify(manifest, null, 2)}\n`]);

	console.log(`Exported ${messages} messages and ${files} media files to ${out}. They are not encrypted.`);
	if (unreadableMedia.length > 0) console.error(`warning: ${unreadableMedia.length} media files are missing or damaged. See manifest.json.`);
}

export function addExportCommand(program: Command): void {
	program
		.command('export')
		.description("write a member's messages and media to a folder, for a legal request; this is audited")
		.addOption(orgOption())
		.requiredOption('--member <member>', 'their e-mail address or id')
		.requiredOption('--reason <reason>', 'why, for the audit log', checkedBy(reasonField))
		.requiredOption('--out <folder>', 'a folder that does not exist yet', typedPath)
		.option('--from <date>', "the first day, as YYYY-MM-DD in the organisation's time zone", checkedBy(dateField))
		.option('--to <date>', 'the last day', checkedBy(dateField))
		.action(exportMember);
}
