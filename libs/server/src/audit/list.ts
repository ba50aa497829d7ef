import { OPERATOR_ACTOR_ID, SYSTEM_ACTOR_ID } from '@bim/domain';
import { i18n } from '@bim/text';
import { uniq } from 'es-toolkit';
import type { Org } from '../core/org';
import { readPage, whereGiven } from '../core/page';
import { readAll } from '../core/read';
import type { Handler } from '../core/subject';
import { readOrganisation } from '../organisation/read-organisation';
import { requireOrderedDays, withinDays } from '../organisation/within-days';
import { auditOf, writeAudit } from './stage-audit';

async function actorNames(org: Org, actorIds: string[]): Promise<Map<string, string | undefined>> {
	const members = await readAll(actorIds.map((id) => org.members.doc(id)));
	return new Map(actorIds.map((id, index) => [id, members[index]?.displayName]))
		.set(OPERATOR_ACTOR_ID, i18n.t('server:operator'))
		.set(SYSTEM_ACTOR_ID, i18n.t('server:system'));
}

export const listAudit: Handler<'audit.list'> = async ({ org }, { from, to, size, cursor, ...filters }) => {
	requireOrderedDays({ from, to });
	const { timeZone } = await readOrganisation(org);
	const query = withinDays(whereGiven(auditOf(org), filters), 'at', { from, to, timeZone });
	const { docs, next } = await readPage(query, { orderBy: 'at', direction: 'desc', size, cursor });
	const names = await actorNames(org, uniq(docs.map((doc) => doc.data().actorId)));

	const items = docs.map((doc) => {
		const { actorId, action, targetId, at, detail } = doc.data();
		const actorName = names.get(actorId) ?? i18n.t('server:unknownActor');
		const targetName = typeof detail.name === 'string' ? detail.name : null;
		return { id: doc.id, actorId, actorName, action, targetId, targetName, at: at.toMillis(), detail };
	});
	return { items, next };
};

export const recordExport: Handler<'export.record'> = (caller, detail) => writeAudit(caller, 'export.record', null, detail);
