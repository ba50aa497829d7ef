import type { Call } from '@bim/client';
import type { Department, Organisation } from '../../account/account.slice';
import { failureOf } from '../../core/failure';
import type { AdminIcon } from './display';
import type { AdminForm, AdminFormValues, AdminPicker, AdminQuestion, PromptOption } from './prompts';
import { Dismissed } from './prompts';

export interface Notices {
	success: (text: string) => void;
	error: (text: string) => void;
}

/** What an admin's flows work with. Whatever asks the admin rejects with `Dismissed` when they back out. */
export interface Desk {
	myId: string;
	organisation: Organisation;
	departments: Department[];
	/** Where the organisation's functions answer. */
	serverUrl: string;
	call: Call;
	notices: Notices;
	timeOf: (at: number) => string;
	ask: <Answer extends string>(question: AdminQuestion<Answer>) => Promise<Answer>;
	fill: <Values extends AdminFormValues, Result>(form: AdminForm<Values, Result>) => Promise<Result>;
	pick: (picker: AdminPicker) => Promise<[PromptOption, ...PromptOption[]]>;
}

/** Something an admin can do: a button in the console, a row on the phone. */
export interface AdminCommand {
	label: string;
	icon: AdminIcon;
	destructive?: boolean;
	run: () => Promise<void>;
}

interface CommandDetails extends Omit<AdminCommand, 'run'> {
	/** Says what will happen, and is asked before the flow starts. */
	warning?: Pick<AdminQuestion, 'title' | 'message'>;
}

/** The flow answers with the words for its success, if it has any. A failure is shown, never thrown. */
export function commandOf(desk: Desk, { warning, ...button }: CommandDetails, flow: () => Promise<string | void>): AdminCommand {
	async function run() {
		try {
			if (warning) await desk.ask({ ...warning, answers: [{ value: 'yes', label: button.label, destructive: button.destructive }] });
			const outcome = await flow();
			if (outcome) desk.notices.success(outcome);
		} catch (error) {
			if (!(error instanceof Dismissed)) desk.notices.error(failureOf(error).message);
		}
	}
	return { ...button, run };
}
