import { auditCsv, membersCsv, wallClock } from '@bim/domain';
import type { Page } from '../../core/action-api';
import type { AuditFilter } from '../audit/use-audit-facets';
import type { Desk } from '../desk/desk';
import { commandOf } from '../desk/desk';
import { t } from '../desk/words';
import type { MemberFilter } from '../members/member-filter';

const EXPORT_PAGE = 1000;

type SaveFile = (name: string, csv: string) => void;

function exportCommand<Item>(
	desk: Desk,
	list: 'members' | 'audit',
	read: (cursor?: string) => Promise<Page<Item>>,
	toCsv: (items: Item[]) => string,
	save: SaveFile
) {
	return commandOf(desk, { label: t('export.label'), icon: 'tray-arrow-down' }, async () => {
		let page = await read();
		const items = [...page.items];
		while (page.next) {
			page = await read(page.next);
			items.push(...page.items);
		}
		// The file is handed over only once the log knows of it.
		await desk.call('export.record', { list, rows: items.length });
		save(`${list}-${wallClock(Date.now(), desk.organisation.timeZone).date}.csv`, toCsv(items));
		return t('export.done', { count: items.length });
	});
}

/** Exports every member that the filter matches, not only the page on screen. */
export function exportMembersCommand(desk: Desk, filter: MemberFilter, save: SaveFile) {
	const read = (cursor?: string) => desk.call('member.list', { ...filter, cursor, size: EXPORT_PAGE });
	return exportCommand(desk, 'members', read, (members) => membersCsv(members, desk.departments), save);
}

export function exportAuditCommand(desk: Desk, filter: AuditFilter, save: SaveFile) {
	return exportCommand(desk, 'audit', (cursor) => desk.call('audit.list', { ...filter, cursor, size: EXPORT_PAGE }), auditCsv, save);
}
