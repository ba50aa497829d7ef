import type { Subject } from '../core/subject';
import { createDepartment, dissolveDepartment, listDepartments, renameDepartment } from './manage-departments';

export const departments: Subject = {
	handlers: {
		'department.list': listDepartments,
		'department.create': createDepartment,
		'department.rename': renameDepartment,
		'department.merge': (caller, { departmentId, intoId }) => dissolveDepartment(caller, 'department.merge', departmentId, intoId),
		'department.delete': (caller, { departmentId, moveToId }) => dissolveDepartment(caller, 'department.delete', departmentId, moveToId ?? null)
	}
};
