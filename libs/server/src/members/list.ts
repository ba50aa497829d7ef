import type { MemberDoc, MemberView } from '@bim/domain';
import { ASSIGNABLE_ROLES, forbidden, searchKeyFor } from '@bim/domain';
import { pick } from 'es-toolkit';
import { readPage, whereGiven } from '../core/page';
import { readAll } from '../core/read';
import type { Handler } from '../core/subject';
import { holdsOf } from '../retention/held-originals';
import type { MemberRecordDoc } from './member-documents';
import { emailChangesOf, memberRecordsOf, PRESENT_STATUSES } from './member-documents';

const SORT_FIELDS = { name: 'sortName', email: 'email', createdAt: 'createdAt' } as const;

export function memberViewOf(id: string, member: MemberDoc, record: MemberRecordDoc | undefined): MemberView {
	return {
		id,
		...pick(member, ['email', 'displayName', 'avatarUrl', 'departmentId', 'status']),
		role: member.role === 'admin' ? 'admin' : 'member',
		createdAt: member.createdAt.toMillis(),
		lastSignInAt: record?.lastSignInAt?.toMillis() ?? null,
		invitationSentAt: record?.invitationSentAt?.toMillis() ?? null,
		invitationError: record?.invitationError ?? null
	};
}

export const listMembers: Handler<'member.list'> = async ({ org }, { search = '', status, departmentId, role, sort, direction, size, cursor }) => {
	const filtered = whereGiven(org.members, { departmentId })
		.where('status', 'in', status ? [status] : PRESENT_STATUSES)
		.where('role', 'in', role ? [role] : ASSIGNABLE_ROLES);
	const query = search.trim() ? filtered.where('searchKeys', 'array-contains', searchKeyFor(search)) : filtered;

	const { docs, next } = await readPage(query, { orderBy: SORT_FIELDS[sort], direction, size, cursor });
	const records = await readAll(docs.map(({ id }) => memberRecordsOf(org).doc(id)));
	return { items: docs.map((doc, index) => memberViewOf(doc.id, doc.data(), records[index])), next };
};

export const getMember: Handler<'member.get'> = async ({ org }, { memberId }) => {
	const [member, record, emailChange, hold] = await Promise.all([
		org.members.doc(memberId).get(),
		memberRecordsOf(org).doc(memberId).get(),
		emailChangesOf(org).doc(memberId).get(),
		holdsOf(org).doc(memberId).get()
	]);
	const found = member.data();
	if (!found || found.role === 'bot') throw forbidden();

	const placed = hold.data();
	return {
		...memberViewOf(memberId, found, record.data()),
		pendingEmail: emailChange.data()?.email ?? null,
		hold: placed ? { reason: placed.reason, placedAt: placed.placedAt.toMillis() } : null
	};
};
