import type { MemberView } from '@bim/domain';
import { foldText } from '@bim/domain';
import { noop, xorBy } from 'es-toolkit';
import { useState } from 'react';
import { useAnswer } from '../../core/action-hooks';
import { useSearchText } from './lists';
import type { AdminPrompt, PromptOption } from './prompts';
import { t } from './words';

export function useAdminPicker({ picker: { options = [], among, without, current, submitLabel }, answer }: AdminPrompt<'picker'>) {
	const { text, setText, search } = useSearchText();
	const [picked, setPicked] = useState<PromptOption[]>([]);

	const members = useAnswer('member.list', among === 'members' || among === 'everyone' ? { search } : null);
	const removed = useAnswer('member.list', among === 'everyone' ? { search, status: 'removed' } : null);
	const rooms = useAnswer('room.list', among === 'rooms' ? { search } : null);
	const source = among === 'rooms' ? rooms : members;

	const isOffered = ({ id, status }: MemberView) => among === 'everyone' || (status !== 'suspended' && !without?.includes(id));
	const matches: PromptOption[] = [
		...options.filter(({ label }) => foldText(label).includes(foldText(text.trim()))),
		...(members.latest?.items ?? []).filter(isOffered).map(({ id, displayName, email }) => ({ value: id, label: displayName, detail: email })),
		...(removed.latest?.items ?? []).map(({ id, displayName }) => ({ value: id, label: displayName, detail: t('status.removed') })),
		...(rooms.latest?.items ?? []).filter(({ archived }) => !archived).map(({ id, name }) => ({ value: id, label: name }))
	];

	return {
		text,
		setText,
		/** Undefined until the server's first answer. */
		matches: among && !source.latest ? undefined : matches,
		hasMore: Boolean(source.latest?.next),
		failure: source.failure,
		refetch: among ? source.refetch : noop,
		pickedCount: picked.length,
		isPicked: (option: PromptOption) => option.value === current || picked.some(({ value }) => value === option.value),
		choose: (option: PromptOption) => (submitLabel ? setPicked(xorBy(picked, [option], ({ value }) => value)) : answer([option])),
		submit: () => answer(picked)
	};
}
