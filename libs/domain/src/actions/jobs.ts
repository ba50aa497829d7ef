import * as z from 'zod';
import { idField, millisField } from '../fields';
import { defineActions } from './define';

const jobView = z.object({
	id: idField,
	kind: z.string(),
	state: z.enum(['running', 'done', 'failed']),
	counts: z.record(z.string(), z.int()).describe('What has been done so far, by outcome'),
	total: z.int().nullable().describe('How much there is to do, where that is known'),
	phase: z.string().nullable(),
	error: z.string().nullable(),
	isInterrupted: z.boolean().describe('Its runner has stopped without a word, and the sweep has yet to start another'),
	createdAt: millisField,
	updatedAt: millisField
});

export type JobView = z.output<typeof jobView>;

export const jobActions = defineActions({
	'job.get': { summary: "Gives a job's progress.", access: 'admin', reads: true, input: z.object({ jobId: idField }), output: jobView },
	'job.latest': {
		summary: 'Gives the newest job of a kind, if there is one.',
		access: 'admin',
		reads: true,
		input: z.object({ kind: z.enum(['import', 'reseal', 'retention']) }),
		output: z.object({ job: jobView.nullable() })
	}
});
