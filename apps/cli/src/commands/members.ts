import { emailField, OPERATOR_ACTOR_ID } from '@bim/domain';
import type { Command } from 'commander';
import { checkedBy, typedPath } from '../arguments';
import { connectToOrg, orgOption } from '../connect';
import { reportInvitation } from '../invitation';
import { addColumnChoice, previewMembers } from './preview-members';

async function changeEmail({ member, email }: { member: string; email: string }, command: Command): Promise<void> {
	const { server, org } = await connectToOrg(command);
	const invitationError = await server.forceEmailChange({ org, actorId: OPERATOR_ACTOR_ID }, await server.findMemberId(org, member), email);
	console.log(`${member} now has the address ${email}, and is signed out on every device.`);
	reportInvitation(email, invitationError);
}

async function invite({ member }: { member: string }, command: Command): Promise<void> {
	const { server, org } = await connectToOrg(command);
	await server.sendInvitation({ org, actorId: OPERATOR_ACTOR_ID }, await server.findMemberId(org, member));
	reportInvitation(member, null);
}

export function addMemberCommands(program: Command): void {
	const members = program.command('members').description('check member files and rescue accounts');
	members
		.command('preview')
		.description('show how a CSV file of people would be read; needs no server')
		.argument('<file>', 'the CSV file', typedPath)
		.option('--column <detail=column>', 'read a detail from the column with this header or number; repeatable', addColumnChoice)
		.option('--json', 'print JSON')
		.action(previewMembers);
	members
		.command('change-email')
		.description("change a member's address without their confirmation; this is audited")
		.addOption(orgOption())
		.requiredOption('--member <member>', 'their present e-mail address or id')
		.requiredOption('--email <address>', 'the new address', checkedBy(emailField))
		.action(changeEmail);
	members
		.command('invite')
		.description('send an invitation again, such as that of a first admin')
		.addOption(orgOption())
		.requiredOption('--member <member>', 'their e-mail address or id')
		.action(invite);
}
