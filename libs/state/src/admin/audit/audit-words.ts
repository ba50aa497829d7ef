import type { AuditAction, AuditEntryView } from '@bim/domain';
import { AUDIT_ACTIONS } from '@bim/domain';
import { i18n } from '@bim/text';
import { isEqual, isPlainObject, omit, union, upperFirst } from 'es-toolkit';
import type { Fact } from '../desk/display';
import { figureOf } from '../desk/words';

const t = i18n.getFixedT(null, 'audit');

// A dot in a key of the catalogue would mean nesting.
type Dashed<Action> = Action extends `${infer Subject}.${infer Verb}` ? `${Subject}-${Verb}` : Action;
const keyOf = (action: AuditAction) => action.replace('.', '-') as Dashed<AuditAction>;

export const auditActionLabel = (action: AuditAction): string => t(`actions.${keyOf(action)}`);

const fieldName = (field: string): string => t(`fields.${field}`, { defaultValue: field });
const fieldsOf = (side: unknown): Record<string, unknown> => (isPlainObject(side) ? side : {});

function wordsFor(value: unknown): string {
	if (Array.isArray(value)) return value.map(wordsFor).join(', ') || t('values.none');
	if (typeof value === 'boolean') return t(value ? 'values.on' : 'values.off');
	if (typeof value === 'number') return figureOf(value);
	if (!value) return t('values.none');
	return typeof value === 'string' ? value : JSON.stringify(value);
}

function changesOf({ detail }: AuditEntryView) {
	const [before, after] = [fieldsOf(detail.before), fieldsOf(detail.after)];
	const changed = union(Object.keys(after), Object.keys(before)).filter((field) => !isEqual(before[field], after[field]));
	return changed.sort().map((field) => ({ field, before: before[field], after: after[field] }));
}

/** An entry as one sentence. An action that this release does not know is named as it is stored. */
export function auditSentence(entry: AuditEntryView): string {
	const { actorName: actor, detail } = entry;
	const action = AUDIT_ACTIONS.find((known) => known === entry.action);
	if (!action) return t('unknownAction', { actor, action: entry.action });

	const changes = changesOf(entry)
		.filter(({ field }) => !/Ids?$/.test(field))
		.map(({ field, after }) => t('change', { field: fieldName(field), value: wordsFor(after) }));
	return t(`sentences.${keyOf(action)}`, {
		actor,
		target: entry.targetName ?? wordsFor(detail.name),
		changes: changes.join(', ') || t('noChange'),
		device: wordsFor(detail.device),
		email: wordsFor(fieldsOf(detail.after).email),
		rows: wordsFor(detail.rows),
		members: wordsFor(detail.members ?? detail.member),
		into: wordsFor(detail.into),
		list: t(detail.list === 'audit' ? 'lists.audit' : 'lists.members'),
		refusal: t(`refusals.${String(detail.reason)}`, { defaultValue: wordsFor(detail.reason) })
	});
}

/** All that an entry holds, for whoever opens it. */
export function auditFacts(entry: AuditEntryView): Fact[] {
	const fact = (field: string, value: string) => ({ label: upperFirst(fieldName(field)), value });
	return [
		...changesOf(entry).map(({ field, before, after }) =>
			fact(field, entry.detail.before ? t('beforeAfter', { before: wordsFor(before), after: wordsFor(after) }) : wordsFor(after))
		),
		...Object.entries(omit(entry.detail, ['before', 'after', 'name'])).map(([field, value]) => fact(field, wordsFor(value))),
		fact('action', entry.action),
		fact('at', new Date(entry.at).toISOString()),
		fact('entryId', entry.id)
	];
}
