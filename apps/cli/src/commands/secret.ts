import type { Command } from 'commander';
import { connect } from '../connect';

const STEPS = `
To rotate with no downtime:
  1. Make a new secret with "bim secret generate".
  2. Set the functions' BIM_MASTER_SECRET to NEW,OLD and deploy them.
     Locally: write that into .data/master-secret and restart.
  3. Run "bim secret rotate" with the same value.
  4. Set it to NEW alone and deploy again. Keep OLD as long as its backups.`;

async function generate(): Promise<void> {
	const { newMasterSecret } = await import('@bim/server');
	console.log(newMasterSecret());
}

async function rotate(_options: object, command: Command): Promise<void> {
	const { organisations, rewrapped } = await (await connect(command)).rotateMasterSecret();
	console.log(`Organisations moved to the new secret: ${rewrapped}. Already there: ${organisations - rewrapped}.`);
	console.log('You can now take the old secret out of BIM_MASTER_SECRET. Backups made before now still need it.');
}

export function addSecretCommands(program: Command): void {
	const secret = program.command('secret').description('make and rotate the master secret').addHelpText('afterAll', STEPS);
	secret.command('generate').description('print a new master secret').action(generate);
	secret.command('rotate').description("wrap every organisation's keys under the first secret in BIM_MASTER_SECRET").action(rotate);
}
