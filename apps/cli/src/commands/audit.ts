import { checkpointField } from '@bim/domain';
import type { Command } from 'commander';
import { checkedBy } from '../arguments';
import { connectToOrg, orgOption } from '../connect';
import { EXIT_CODES } from '../exit';
import { printJson } from '../print';

async function verify(options: { checkpoint?: string; json?: boolean }, command: Command): Promise<void> {
	const { server, org } = await connectToOrg(command);
	let stretch = await server.verifyAudit(org, { checkpoint: options.checkpoint });
	let { checked } = stretch;
	while (stretch.next) {
		stretch = await server.verifyAudit(org, { cursor: stretch.next });
		checked += stretch.checked;
	}

	const { fault, checkpoint } = stretch;
	if (fault) process.exitCode = EXIT_CODES.faultFound;
	if (options.json) printJson({ checked, fault, checkpoint });
	else if (!fault) console.log(`All ${checked} entries are intact. Keep this checkpoint for the next check:\n${checkpoint}`);
	else if (fault.kind === 'cutOff') console.log(`The log has been tampered with: its end was cut off after ${checked} entries.`);
	else console.log(`The log has been tampered with: entry ${fault.entryId} was ${fault.kind}.`);
}

export function addAuditCommands(program: Command): void {
	const audit = program.command('audit').description('check the audit log');
	audit
		.command('verify')
		.description('name the first entry that was edited, removed or inserted')
		.addOption(orgOption())
		.option('--checkpoint <checkpoint>', 'from an earlier check; it also exposes a cut-off end', checkedBy(checkpointField))
		.option('--json', 'print JSON')
		.action(verify);
}
