import * as z from 'zod';
import { departmentNameField, displayNameField, emailField, idField } from '../fields';
import { LIMITS } from '../limits';
import { created, defineActions } from './define';
import { roleField } from './members';

const importRow = z.object({
	line: z.int().positive().describe('The line of the file'),
	email: emailField,
	displayName: displayNameField,
	department: departmentNameField.nullable(),
	role: roleField.nullable().describe('Null when the file names no role of ours: a new person is a member, and others keep theirs')
});
const rowOutcome = z.object({
	line: z.int(),
	email: z.string(),
	outcome: z.enum(['add', 'update', 'skip', 'error']),
	reason: z.string().optional()
});

export type ImportRow = z.output<typeof importRow>;
export type ImportRowOutcome = z.output<typeof rowOutcome>;

export const importActions = defineActions({
	'import.preview': {
		summary: 'Says what importing each row would do, and writes nothing.',
		access: 'admin',
		reads: true,
		input: z.object({ rows: z.array(importRow).max(LIMITS.importRowsPerCall) }),
		output: z.object({ rows: z.array(rowOutcome) })
	},
	'import.start': {
		summary: 'Starts a job that imports the rows. Its counts are `add`, `update`, `skip` and `error`.',
		access: 'admin',
		input: z.object({
			rows: z.array(importRow).min(1).max(LIMITS.importRows, `An import can have at most ${LIMITS.importRows} rows.`),
			invite: z.boolean().describe('Send the invitations now')
		}),
		output: created
	},
	'import.problems': {
		summary: 'Lists the rows of an import that failed, or whose invitation could not be sent.',
		access: 'admin',
		reads: true,
		input: z.object({ jobId: idField }),
		output: z.object({ rows: z.array(rowOutcome) })
	}
});
