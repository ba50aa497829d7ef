import type { ActionInput } from '@bim/domain';
import { AUDIT_ACTIONS, OPERATOR_ACTOR_ID, SYSTEM_ACTOR_ID } from '@bim/domain';
import { i18n } from '@bim/text';
import { useAnswer } from '../../core/action-hooks';
import { commandOf } from '../desk/desk';
import { useDesk } from '../desk/desk-provider';
import type { AdminPicker } from '../desk/prompts';
import { auditActionLabel } from './audit-words';

const t = i18n.getFixedT(null, 'audit');

export type AuditFilter = Omit<ActionInput<'audit.list'>, 'cursor' | 'size'>;

/** The filters by actor, action and target: each with what it is set to, and a command that changes it. */
export function useAuditFacets(filter: AuditFilter, onChange: (change: AuditFilter) => void) {
	const desk = useDesk();
	const { actorId, action, targetId } = filter;
	// The log knows the name of whatever it mentions, be it a member, a room or a department that is long gone.
	const byActor = useAnswer('audit.list', actorId ? { actorId, size: 1 } : null).answer?.items[0];
	const byTarget = useAnswer('audit.list', targetId ? { targetId, size: 1 } : null).answer?.items[0];
	const actions = AUDIT_ACTIONS.map((value) => ({ value, label: auditActionLabel(value), detail: value }));

	function facet(name: 'actorId' | 'action' | 'targetId', chosen: string | null | undefined, { options = [], among }: Partial<AdminPicker>) {
		const title = t(`filter.${name}.title`);
		const any = { value: '', label: t(`filter.${name}.any`) };
		const label = filter[name] ? (chosen ?? t('filter.chosen')) : any.label;
		const command = commandOf(desk, { label, icon: 'history' }, async () => {
			const [{ value }] = await desk.pick({ title, among, current: filter[name] ?? '', options: [any, ...options] });
			onChange({ [name]: value || undefined });
		});
		return { name, title, isSet: Boolean(filter[name]), command };
	}

	const outsiders = [
		{ value: OPERATOR_ACTOR_ID, label: i18n.t('operator', { ns: 'server' }) },
		{ value: SYSTEM_ACTOR_ID, label: i18n.t('system', { ns: 'server' }) }
	];
	const departments = desk.departments.map(({ id, name }) => ({ value: id, label: name, detail: t('filter.department') }));
	return [
		facet('actorId', byActor?.actorName, { options: outsiders, among: 'everyone' }),
		facet('action', actions.find(({ value }) => value === action)?.label ?? action, { options: actions }),
		facet('targetId', byTarget?.targetName, { options: departments, among: 'everyone' })
	];
}
