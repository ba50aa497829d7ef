import { Command } from 'commander';
import { addAuditCommands } from './commands/audit';
import { addBackupCommands } from './commands/backup';
import { addDoctorCommand } from './commands/doctor';
import { addExportCommand } from './commands/export';
import { addMemberCommands } from './commands/members';
import { addOrgCommands } from './commands/org';
import { addSecretCommands } from './commands/secret';
import { reportFailure, reportOutputFailure } from './exit';

const COMMANDS = [addOrgCommands, addMemberCommands, addAuditCommands, addExportCommand, addBackupCommands, addSecretCommands, addDoctorCommand];

const program = new Command('bim')
	.description("The operator's command. It works on the running local stack unless --project is given.")
	.option('--project <id>', 'a deployed Firebase project; needs Google credentials and BIM_MASTER_SECRET')
	.configureHelp({ showGlobalOptions: true })
	.exitOverride();

for (const addCommands of COMMANDS) addCommands(program);

process.stdout.on('error', reportOutputFailure);
program.parseAsync().catch(reportFailure);
