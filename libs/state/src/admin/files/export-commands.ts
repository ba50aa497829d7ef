import { auditCsv, membersCsv, wallClock } from '@bim/domain';
import type { AuditFilter } from '../audit/use-audit-facets';
import type { Desk } from '../desk/desk';
import { commandOf } from '../desk/desk';
import { readWholeList } from '../desk/lists';
import { t } from '../desk/words';
import type { MemberFilter } from '../members/member-filter';
import { readMatchingMembers } from '../members/member-filter';

type SaveFile = (name: string, csv: string) => void;

function exportCommand(desk: Desk, list: 'members' | 'audit', save: SaveFile, write: () => Promise<{ rows: number; csv: string }>) {
	return commandOf(desk, { label: t('export.label'), icon: 'tray-arrow-down' }, async () => {
		const { rows, csv } = await write();
		// The file is handed over only once the log knows of it.
		await desk.call('export.record', { list, rows });
		save(`${list}-${wallClock(Date.now(), desk.organisation.timeZone).date}.csv`, csv);
		return t('export.done', { count: rows });
	});
}

export const exportMembersCommand = (desk: Desk, filter: MemberFilter, save: SaveFile) =>
	exportCommand(desk, 'members', save, async () => {
		const members = await readMatchingMembers(desk, filter);
		return { rows: members.length, csv: membersCsv(members, desk.departments) };
	});

export const exportAuditCommand = (desk: Desk, filter: AuditFilter, save: SaveFile) =>
	exportCommand(desk, 'audit', save, async () => {
		const entries = await readWholeList((paging) => desk.call('audit.list', { ...filter, ...paging }));
		return { rows: entries.length, csv: auditCsv(entries) };
	});
