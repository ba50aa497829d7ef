import { Refusal } from '@bim/domain';
import type { Command } from 'commander';
import { createWriteStream, existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import split from 'split2';
import { typedPath } from '../arguments';
import { connect, connectToOrg, orgOption } from '../connect';
import { EXIT_CODES } from '../exit';

async function create(file: string, _options: object, command: Command): Promise<void> {
	if (existsSync(file)) throw new Refusal('conflict', `${file} exists already. Choose another name.`);
	const { server, org } = await connectToOrg(command);

	// Only a whole backup ever bears the name.
	const partial = `${file}.partial`;
	try {
		await pipeline(server.backUp(org), createWriteStream(partial, { mode: 0o600, flush: true }));
		await rename(partial, file);
	} finally {
		await rm(partial, { force: true });
	}
	console.log(`Wrote ${file}. It opens only with today's master secret, so keep that too, in another place.`);
}

// `readline` would read a thousand lines ahead, and a line can be several megabytes long.
async function* linesOf(file: string): AsyncGenerator<string> {
	yield* (await open(file)).createReadStream().compose(split());
}

async function restore(file: string, { replace }: { replace?: boolean }, command: Command): Promise<void> {
	if (!existsSync(file)) throw new Refusal('invalid', `There is no file ${file}.`);
	const server = await connect(command);
	const { name, backedUpAt, documents, accountsNotRestored } = await server.restore(() => linesOf(file), { replace });

	console.log(`Restored ${name} as it was at ${backedUpAt}: ${documents} documents.`);
	console.log('Everyone signs in again. Those whose sign-in account was lost use "Forgot password".');
	console.log('Repeat the suspensions, removals, legal holds and key revocations made since then.');
	for (const email of accountsNotRestored) console.error(`error: The sign-in account of ${email} was not restored. Their member page says why.`);
	if (accountsNotRestored.length > 0) process.exitCode = EXIT_CODES.faultFound;
}

export function addBackupCommands(program: Command): void {
	const backup = program.command('backup').description('make and restore sealed backups');
	backup
		.command('create')
		.description('write a sealed backup of an organisation, with its accounts and media')
		.argument('<file>', 'the file to write', typedPath)
		.addOption(orgOption())
		.action(create);
	backup
		.command('restore')
		.description('check a backup from end to end, and then bring its organisation back')
		.argument('<file>', 'the backup', typedPath)
		.option('--replace', 'delete the organisation first, if it still exists')
		.action(restore);
}
