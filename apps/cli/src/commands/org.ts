import { displayNameField, emailField, organisationNameField, timeZoneField } from '@bim/domain';
import type { Command } from 'commander';
import { checkedBy } from '../arguments';
import { connect } from '../connect';
import { reportInvitation } from '../invitation';
import { printJson, printTable } from '../print';

interface CreateOptions {
	name: string;
	adminEmail: string;
	adminName: string;
	timeZone: string;
	json?: boolean;
}

async function create({ json, ...details }: CreateOptions, command: Command): Promise<void> {
	const server = await connect(command);
	const created = await server.createOrganisation(details);
	if (json) return printJson(created);
	console.log(`Created ${details.name}, with the id ${created.orgId}.`);
	reportInvitation(details.adminEmail, created.invitationError);
}

async function list({ json }: { json?: boolean }, command: Command): Promise<void> {
	const organisations = await (await connect(command)).listOrganisations();
	if (json) return printJson({ organisations });
	const rows = organisations.map(({ id, name, createdAt }) => [id, name, new Date(createdAt).toISOString().slice(0, 10)]);
	printTable(['Id', 'Name', 'Created'], rows);
}

export function addOrgCommands(program: Command): void {
	const org = program.command('org').description('create and list organisations');
	org.command('create')
		.description('create an organisation and mail its first admin a link to set a password')
		.requiredOption('--name <name>', "the organisation's name", checkedBy(organisationNameField))
		.requiredOption('--admin-email <address>', "the first admin's work e-mail", checkedBy(emailField))
		.requiredOption('--admin-name <name>', "the first admin's display name", checkedBy(displayNameField))
		.option('--time-zone <zone>', "where the organisation's days begin and end", checkedBy(timeZoneField), 'UTC')
		.option('--json', 'print JSON')
		.action(create);
	org.command('list').description('list the organisations').option('--json', 'print JSON').action(list);
}
