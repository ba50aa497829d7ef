import type { MemberView } from '@bim/domain';
import { differenceBy, unionBy } from 'es-toolkit';
import { useState } from 'react';
import { useDesk } from '../desk/desk-provider';
import { bulkCommands } from './bulk-commands';

const idOf = ({ id }: MemberView) => id;

/** A selection that outlasts paging and searching. `shown` keeps the status of the selected members on screen current. */
export function useMemberSelection(shown: MemberView[] = []) {
	const desk = useDesk();
	const [picked, setSelected] = useState<MemberView[]>();
	const selected = picked ?? [];
	const ids = new Set(selected.map(idOf));
	const isSelected = (member: MemberView) => ids.has(member.id);
	const clear = () => setSelected(undefined);

	return {
		/** True from the first `select`, even of nobody, until `clear`. */
		hasBegun: picked !== undefined,
		count: selected.length,
		isSelected,
		select: (members: MemberView[], isOn: boolean) =>
			setSelected((before = []) => (isOn ? unionBy(before, members, idOf) : differenceBy(before, members, idOf))),
		clear,
		commands: bulkCommands(desk, unionBy(shown.filter(isSelected), selected, idOf), clear)
	};
}

export type MemberSelection = ReturnType<typeof useMemberSelection>;
