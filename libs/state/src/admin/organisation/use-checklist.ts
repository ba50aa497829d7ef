import type { ActionOutput } from '@bim/domain';
import { useAnswer } from '../../core/action-hooks';
import { t } from '../desk/words';
import type { AdminSection } from '../sections';

const STEPS: { id: keyof ActionOutput<'org.checklist'>; section: AdminSection }[] = [
	{ id: 'details', section: 'organisation' },
	{ id: 'departments', section: 'departments' },
	{ id: 'members', section: 'members' },
	{ id: 'secondAdmin', section: 'members' },
	{ id: 'policies', section: 'security' }
];

/** The first-run steps, for as long as one of them is left. */
export function useChecklist() {
	const { answer } = useAnswer('org.checklist', {});
	if (!answer) return undefined;

	const steps = STEPS.map((step) => ({ ...step, label: t(`checklist.${step.id}`), isDone: answer[step.id] }));
	const done = steps.filter(({ isDone }) => isDone).length;
	return done < steps.length ? { steps, summary: t('checklist.summary', { done, total: steps.length }) } : undefined;
}
