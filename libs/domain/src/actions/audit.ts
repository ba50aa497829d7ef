import * as z from 'zod';
import { cursorField, dateField, idField, millisField, textUpTo } from '../fields';
import { defineActions, nothing, pageOf } from './define';
import { pageSize } from './members';

export const checkpointField = z
	.string()
	.trim()
	.regex(/^\d{1,12}:[0-9a-f]{64}$/, 'This is not a checkpoint. Paste the whole line that an earlier check gave.');

const auditEntryView = z.object({
	id: idField,
	actorId: idField,
	actorName: z.string(),
	action: z.string(),
	targetId: idField.nullable(),
	targetName: z.string().nullable(),
	at: millisField,
	detail: z.record(z.string(), z.unknown())
});

export type AuditEntryView = z.output<typeof auditEntryView>;

export const auditActions = defineActions({
	'audit.list': {
		summary: "Gives a page of the audit log, newest first. Dates are days in the organisation's time zone, both included.",
		access: 'admin',
		reads: true,
		input: z.object({
			actorId: idField.optional(),
			action: textUpTo('Action', 64).optional(),
			targetId: idField.optional(),
			from: dateField.optional(),
			to: dateField.optional(),
			size: pageSize,
			cursor: cursorField.optional()
		}),
		output: pageOf(auditEntryView)
	},
	'audit.verify': {
		summary: 'Checks a stretch of the audit chain. Call it again with `next` until that is null.',
		access: 'admin',
		reads: true,
		input: z.object({ checkpoint: checkpointField.optional().describe('Saved from an earlier check'), cursor: cursorField.optional() }),
		output: z.object({
			checked: z.int(),
			fault: z.object({ kind: z.enum(['edited', 'removed', 'inserted', 'cutOff']), entryId: z.string().nullable() }).nullable(),
			checkpoint: z.string().nullable(),
			next: z.string().nullable()
		})
	},
	'export.record': {
		summary: 'Notes in the audit log that a list was exported.',
		access: 'admin',
		input: z.object({ list: z.enum(['members', 'audit']), rows: z.int().nonnegative() }),
		output: nothing
	}
});
