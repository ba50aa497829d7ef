import type { Command } from 'commander';
import { typedPath } from '../arguments';
import { addColumnChoice, previewMembers } from './preview-members';

export function addMemberCommands(program: Command): void {
	const members = program.command('members').description('check member files and rescue accounts');
	members
		.command('preview')
		.description('show how a CSV file of people would be read; needs no server')
		.argument('<file>', 'the CSV file', typedPath)
		.option('--column <detail=column>', 'read a detail from the column with this header or number; repeatable', addColumnChoice)
		.option('--json', 'print JSON')
		.action(previewMembers);
}
