import type { ImportRow, ImportRowOutcome, MemberDoc, OrganisationDoc } from '@bim/domain';
import { departmentKey, LIMITS, repeatedAddress, tidyText } from '@bim/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { readAll } from '../core/read';
import type { Actor } from '../core/subject';
import type { NamedDepartment } from '../departments/choose-department';
import { TOO_MANY_DEPARTMENTS } from '../departments/choose-department';
import type { AccountDoc } from '../members/accounts';
import { accountRef } from '../members/accounts';
import { domainProblem } from '../members/addresses';
import { readOrganisation } from '../organisation/read-organisation';

export interface MarkedRow extends ImportRow {
	/** The earlier line that has the same address. */
	repeats: number | null;
}

export type Verdict = Pick<ImportRowOutcome, 'outcome' | 'reason'>;

interface PlannedRow {
	row: MarkedRow;
	verdict: Verdict;
	account: AccountDoc | undefined;
	existing: { memberId: string; member: MemberDoc } | undefined;
}

export interface Plan {
	rows: PlannedRow[];
	/** By `departmentKey`. */
	departments: Map<string, NamedDepartment>;
}

export const isWritten = ({ outcome }: Verdict) => outcome === 'add' || outcome === 'update';

export const outcomeOf = ({ row: { line, email }, verdict }: PlannedRow): ImportRowOutcome => ({ line, email, ...verdict });

export function markRepeats(rows: ImportRow[]): MarkedRow[] {
	const firstLines = new Map<string, number>();
	return rows.map((row) => {
		const repeats = firstLines.get(row.email) ?? null;
		if (repeats === null) firstLines.set(row.email, row.line);
		return { ...row, repeats };
	});
}

function judgeNewcomer(row: MarkedRow, organisation: OrganisationDoc): Verdict {
	const reason = domainProblem(organisation, row.email);
	return reason ? { outcome: 'error', reason } : { outcome: 'add' };
}

/** An empty department or role leaves the member's own as it is, and no row changes a status. */
function judgeExisting(row: MarkedRow, member: MemberDoc, isImporter: boolean, departments: Plan['departments']): Verdict {
	if (member.status === 'removed') {
		return { outcome: 'error', reason: `This address belonged to ${member.displayName}, who was removed. Use Add member to say who this is.` };
	}
	// The importer stays an admin, so an import can never demote the last one.
	if (isImporter && row.role === 'member') return { outcome: 'error', reason: 'An import cannot take away your own admin role.' };

	const changes = [
		tidyText(row.displayName) !== tidyText(member.displayName) && 'name',
		row.department !== null && departments.get(departmentKey(row.department))?.id !== member.departmentId && 'department',
		row.role !== null && row.role !== member.role && `role (to ${row.role})`
	].filter(Boolean);
	return changes.length > 0 ? { outcome: 'update', reason: `Changes: ${changes.join(', ')}.` } : { outcome: 'skip', reason: 'Already up to date.' };
}

/** Decides what each row does. A preview and the import itself both come through here, so they agree. */
export async function planImport(transaction: Transaction, { org, actorId }: Actor, rows: MarkedRow[]): Promise<Plan> {
	const accountRefs = rows.map(({ email }) => accountRef(email));
	const [organisation, stored, accounts] = await Promise.all([
		readOrganisation(org),
		transaction.get(org.departments.limit(LIMITS.departments)),
		readAll(accountRefs, transaction)
	]);
	const memberRefs = accounts.flatMap((account) => account?.members[org.id] ?? []).map((memberId) => org.members.doc(memberId));
	const members = new Map((await readAll(memberRefs, transaction)).map((member) => [member?.email, member]));
	const departments = new Map(stored.docs.map((doc) => [doc.data().nameKey, { id: doc.id, name: doc.data().name }]));

	const departmentKeys = new Set(departments.keys());
	function withinDepartmentLimit({ department }: MarkedRow, verdict: Verdict): Verdict {
		if (!isWritten(verdict) || !department || departmentKeys.has(departmentKey(department))) return verdict;
		if (departmentKeys.size >= LIMITS.departments) return { outcome: 'error', reason: TOO_MANY_DEPARTMENTS };
		departmentKeys.add(departmentKey(department));
		return verdict;
	}

	const planned = rows.map((row, index): PlannedRow => {
		const account = accounts[index];
		const [memberId, member] = [account?.members[org.id], members.get(row.email)];
		const existing = memberId && member ? { memberId, member } : undefined;
		if (row.repeats) return { row, account, existing, verdict: { outcome: 'skip', reason: repeatedAddress(row.repeats) } };

		const verdict = existing ? judgeExisting(row, existing.member, memberId === actorId, departments) : judgeNewcomer(row, organisation);
		return { row, account, existing, verdict: withinDepartmentLimit(row, verdict) };
	});
	return { rows: planned, departments };
}
