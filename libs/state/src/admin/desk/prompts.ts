export interface PromptOption {
	value: string;
	label: string;
	detail?: string;
}

export interface AdminQuestion<Answer extends string = string> {
	title: string;
	message: string;
	/** Besides these, a question can always be dismissed. With none, it only tells something. */
	answers: { value: Answer; label: string; destructive?: boolean }[];
}

export type AdminFormValues = Record<string, string | boolean>;

export type TypedFieldKind = 'text' | 'email' | 'url' | 'password' | 'number' | 'paragraph';

type FieldControl =
	| { kind: TypedFieldKind; placeholder?: string }
	| { kind: 'switch' }
	/** `isShort` says that the options are few enough to stand side by side. */
	| { kind: 'choice'; options: PromptOption[]; isShort?: boolean };

/** A field is named like the action's input that it fills, so that a refusal finds its place. */
export type AdminField<Values = AdminFormValues> = FieldControl & {
	name: keyof Values & string;
	label: string;
	hint?: string;
	shownWhen?: (values: Values) => boolean;
};

export interface AdminForm<Values = AdminFormValues, Result = unknown> {
	title: string;
	intro?: string;
	submitLabel: string;
	destructive?: boolean;
	initial: Values;
	fields: AdminField<NoInfer<Values>>[];
	submit: (values: NoInfer<Values>) => Promise<Result>;
}

/** Checks a form against its own values, then forgets them: the views draw any form. */
export const defineForm = <Values extends AdminFormValues, Result>(form: AdminForm<Values, Result>) =>
	form as unknown as AdminForm<AdminFormValues, Result>;

export interface AdminPicker {
	title: string;
	/** Offered first, and searched on the device. */
	options?: PromptOption[];
	/** Searched on the server. `members` leaves out the suspended and the removed. */
	among?: 'members' | 'everyone' | 'rooms';
	/** The value that is in force now. */
	current?: string;
	/** The ids of members not to offer. */
	without?: string[];
	/** Lets several be picked, and labels the button that ends it. */
	submitLabel?: string;
}

export type PromptContent =
	{ kind: 'question'; question: AdminQuestion } | { kind: 'form'; form: AdminForm } | { kind: 'picker'; picker: AdminPicker };

/** Something a flow waits for the admin to answer. Each surface draws it in its own way. */
export type AdminPrompt<Kind = PromptContent['kind']> = Extract<PromptContent, { kind: Kind }> & {
	id: string;
	answer: (answer: unknown) => void;
	dismiss: () => void;
};

/** Ends a flow quietly, because the admin backed out of a prompt. */
export class Dismissed extends Error {}
