import { provePassword } from '@bim/client';
import { functionsUrl } from '@bim/domain';
import { nanoid } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { createContext, use, useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectDepartments, selectMe, selectOrganisation } from '../../account/account.slice';
import { useCall, useCoreDispatch } from '../../core/action-hooks';
import { checkedCall } from './checked-call';
import type { AdminCommand, Desk, Notices } from './desk';
import type { AdminPrompt, PromptContent } from './prompts';
import { defineForm, Dismissed } from './prompts';
import { clockIn } from './words';

const DeskContext = createContext<Desk | null>(null);
const PromptsContext = createContext<AdminPrompt[]>([]);

function usePromptStack() {
	const [prompts, setPrompts] = useState<AdminPrompt[]>([]);
	const show = useCallback(<Answer,>(content: PromptContent) => {
		const id = nanoid();
		return new Promise((answer, reject) =>
			setPrompts((open) => [...open, { ...content, id, answer, dismiss: () => reject(new Dismissed()) }])
		).finally(() => setPrompts((open) => open.filter((prompt) => prompt.id !== id))) as Promise<Answer>;
	}, []);
	return { prompts, show };
}

/** Wraps an admin surface, which draws `useAdminPrompts()` somewhere inside. `fallback` shows until the organisation is known. */
export function AdminDeskProvider({ notices, fallback, children }: { notices: Notices; fallback: ReactNode; children: ReactNode }) {
	const me = useSelector(selectMe);
	const organisation = useSelector(selectOrganisation);
	const departments = useSelector(selectDepartments);
	const dispatch = useCoreDispatch();
	const call = useCall();
	const { prompts, show } = usePromptStack();

	const desk = useMemo((): Desk | null => {
		if (!me || !organisation) return null;
		const backend = dispatch((_dispatch, _getState, { connection }) => connection.config);
		const fill: Desk['fill'] = (form) => show({ kind: 'form', form: defineForm(form) });
		return {
			myId: me.id,
			organisation,
			departments,
			serverUrl: functionsUrl(backend),
			call: checkedCall(call, fill, (password) => provePassword(backend, { email: me.email, password })),
			notices,
			timeOf: clockIn(organisation.timeZone),
			ask: (question) => show({ kind: 'question', question }),
			fill,
			pick: (picker) => show({ kind: 'picker', picker })
		};
	}, [me, organisation, departments, dispatch, call, notices, show]);

	if (!desk) return fallback;
	return (
		<DeskContext value={desk}>
			<PromptsContext value={prompts}>{children}</PromptsContext>
		</DeskContext>
	);
}

export function useDesk(): Desk {
	const desk = use(DeskContext);
	if (!desk) throw new Error('An admin view needs an AdminDeskProvider above it.');
	return desk;
}

/** The prompts that wait for an answer, the topmost last. */
export const useAdminPrompts = () => use(PromptsContext);

/** Runs a command one time at once. It is busy while it waits for the server, not while it waits for the admin. */
export function useCommandRun(command: AdminCommand) {
	const [isRunning, setIsRunning] = useState(false);
	const isPrompting = useAdminPrompts().length > 0;
	function start() {
		if (isRunning) return;
		setIsRunning(true);
		void command.run().finally(() => setIsRunning(false));
	}
	return { start, isBusy: isRunning && !isPrompting };
}
