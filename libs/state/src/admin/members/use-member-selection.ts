import type { MemberView } from '@bim/domain';
import { differenceBy, unionBy } from 'es-toolkit';
import { useState } from 'react';
import { commandOf } from '../desk/desk';
import { useDesk } from '../desk/desk-provider';
import { t } from '../desk/words';
import type { BulkProgress } from './bulk-commands';
import { bulkCommands } from './bulk-commands';
import type { MemberFilter } from './member-filter';
import { readMatchingMembers } from './member-filter';

const idOf = ({ id }: MemberView) => id;

/** A selection that outlasts paging and searching. `shown` keeps the status of the selected members on screen current. */
export function useMemberSelection(filter: MemberFilter, shown: MemberView[] = []) {
	const desk = useDesk();
	const [picked, setPicked] = useState<MemberView[]>();
	const [progress, setProgress] = useState<BulkProgress>();
	const ids = new Set(picked?.map(idOf));

	const isSelected = (member: MemberView) => ids.has(member.id);
	const select = (members: MemberView[], isOn: boolean) =>
		setPicked((before = []) => (isOn ? unionBy(members, before, idOf) : differenceBy(before, members, idOf)));
	const clear = () => setPicked(undefined);

	const selectMatching = commandOf(desk, { label: t('bulk.selectMatching'), icon: 'check-all' }, async () =>
		select(await readMatchingMembers(desk, filter), true)
	);
	const selected = unionBy(shown.filter(isSelected), picked ?? [], idOf);

	return {
		/** True from the first `select`, even of nobody, until `clear`. */
		hasBegun: picked !== undefined,
		count: ids.size,
		label: progress ? t('bulk.progress', { ...progress }) : t('bulk.selected', { count: ids.size }),
		isSelected,
		select,
		clear,
		commands: progress ? [] : [selectMatching, ...bulkCommands(desk, selected, { onProgress: setProgress, onDone: clear })]
	};
}

export type MemberSelection = ReturnType<typeof useMemberSelection>;
