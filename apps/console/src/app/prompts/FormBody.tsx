import type { AdminField, AdminFormState, TypedFieldKind } from '@bim/state';
import type { ComponentProps, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Labelled, Select, Switch } from '../components/Controls';
import { Notice } from '../components/Marks';

const INPUTS: Partial<Record<TypedFieldKind, ComponentProps<'input'>>> = {
	email: { inputMode: 'email', autoCapitalize: 'none', spellCheck: false },
	url: { type: 'url' },
	password: { type: 'password', autoComplete: 'current-password' },
	number: { inputMode: 'numeric' }
};

function Field({ field, control }: { field: AdminField; control: AdminFormState['control'] }) {
	const { field: held, fieldState } = useController({ name: field.name, control });
	if (field.kind === 'switch') return <Switch label={field.label} hint={field.hint} isOn={held.value === true} onChange={held.onChange} />;

	return (
		<Labelled label={field.label} hint={field.hint} error={fieldState.error?.message}>
			{(described) => {
				const bound = { ...described, ...held, value: String(held.value) };
				if (field.kind === 'choice') return <Select {...bound} options={field.options} />;
				if (field.kind === 'paragraph') return <textarea {...bound} rows={3} className="control" />;
				return <input autoComplete="off" {...INPUTS[field.kind]} {...bound} placeholder={field.placeholder} className="control" />;
			}}
		</Labelled>
	);
}

/** A form's fields and its failure. The children are its buttons. */
export function FormBody({ state: { fields, control, failure, submit }, children }: { state: AdminFormState; children: ReactNode }) {
	return (
		<form
			noValidate
			className="flex max-w-2xl flex-col gap-4"
			onSubmit={(event) => {
				event.preventDefault();
				submit();
			}}
		>
			{fields.map((field) => (
				<Field key={field.name} field={field} control={control} />
			))}
			{failure && <Notice tone="bad">{failure}</Notice>}
			{children}
		</form>
	);
}
