import * as z from 'zod';
import { departmentNameField, idField } from '../fields';
import { created, defineActions, nothing } from './define';

const departmentView = z.object({ id: idField, name: z.string(), memberCount: z.int() });

export type DepartmentView = z.output<typeof departmentView>;

export const departmentActions = defineActions({
	'department.list': {
		summary: 'Lists the departments with their sizes.',
		access: 'admin',
		reads: true,
		input: nothing,
		output: z.object({ items: z.array(departmentView) })
	},
	'department.create': {
		summary: 'Creates a department. Names are case-blind.',
		access: 'admin',
		input: z.object({ name: departmentNameField }),
		output: created
	},
	'department.rename': {
		summary: 'Renames a department.',
		access: 'admin',
		input: z.object({ departmentId: idField, name: departmentNameField }),
		output: nothing
	},
	'department.merge': {
		summary: "Moves a department's members into another one and deletes it.",
		access: 'admin',
		input: z.object({ departmentId: idField, intoId: idField }),
		output: z.object({ moved: z.int() })
	},
	'department.delete': {
		summary: 'Deletes a department, moving its members to another one or to none.',
		access: 'admin',
		input: z.object({ departmentId: idField, moveToId: idField.nullish() }),
		output: z.object({ moved: z.int() })
	}
});
