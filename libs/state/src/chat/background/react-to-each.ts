import type { Stop } from '@bim/client';
import { union } from 'es-toolkit';
import type { AppState, AppSyncContext } from '../../messenger/types';

export type ById<Value> = Record<string, Value | undefined>;

/** Runs `effect` for each value of a record that appears, changes or goes. */
export function onEachChange<Value>(
	{ onChange }: AppSyncContext,
	select: (state: AppState) => ById<Value>,
	effect: (id: string, value: Value | undefined) => void
): void {
	let before: ById<Value> = {};
	onChange(select, (after) => {
		const changedIds = union(Object.keys(before), Object.keys(after)).filter((id) => before[id] !== after[id]);
		before = after;
		for (const id of changedIds) effect(id, after[id]);
	});
}

/** Keeps something running for each id, for as long as that id is listed. */
export function whileListed({ onChange, onStop }: AppSyncContext, selectIds: (state: AppState) => string[], start: (id: string) => Stop): void {
	const started = new Map<string, Stop>();
	onStop(() => started.forEach((stop) => stop()));
	onChange(selectIds, (ids) => {
		for (const [id, stop] of started) if (!ids.includes(id) && started.delete(id)) stop();
		for (const id of ids) if (!started.has(id)) started.set(id, start(id));
	});
}
