import type { ActionInput, ActionOutput } from '@bim/domain';
import { isEqual, sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { Page } from '../../core/action-api';
import { useAnswer } from '../../core/action-hooks';

export const SEARCH_PAUSE_MS = 250;

/** What is in a search box, and what to ask the server for once typing pauses. */
export function useSearchText() {
	const [text, setText] = useState('');
	const [search] = useDebounce(text.trim() || undefined, SEARCH_PAUSE_MS);
	return { text, setText, search };
}

const LARGEST_PAGE = 1000;

/** Follows a list to its end. */
export async function readWholeList<Item>(read: (paging: { size: number; cursor?: string }) => Promise<Page<Item>>): Promise<Item[]> {
	const items: Item[] = [];
	let cursor: string | undefined;
	do {
		const page = await read({ size: LARGEST_PAGE, cursor });
		items.push(...page.items);
		cursor = page.next ?? undefined;
	} while (cursor);
	return items;
}

type TableAction = 'member.list' | 'audit.list' | 'room.list' | 'room.members';

/** A list seen one page at a time, so that a change costs one page's reads however far one has turned. */
export function useTurnedPages<Name extends TableAction>(action: Name, input: ActionInput<Name>) {
	const [trail, setTrail] = useState({ input, turned: [] as { cursor: string; rows: number }[] });
	if (!isEqual(trail.input, input)) setTrail({ input, turned: [] });

	const { turned } = trail;
	const { answer, latest, ...reading } = useAnswer(action, { ...input, cursor: turned.at(-1)?.cursor });
	const page = latest as Page<ActionOutput<Name>['items'][number]> | undefined;
	const next = answer && page?.next ? { cursor: page.next, rows: page.items.length } : undefined;

	return {
		...reading,
		items: page?.items,
		/** The rows on screen are those of the page or filter before. */
		isStale: !answer,
		rowsBefore: sumBy(turned, ({ rows }) => rows),
		turnBack: turned.length > 0 ? () => setTrail({ input, turned: turned.slice(0, -1) }) : undefined,
		turnOn: next && (() => setTrail({ input, turned: [...turned, next] }))
	};
}
