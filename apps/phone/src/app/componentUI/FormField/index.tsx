import { failureOf } from '@bim/state';
import type { Control, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useController } from 'react-hook-form';
import type { TextFieldProps } from '../TextField';
import { TextField } from '../TextField';
import { toast } from '../Toast';

interface Props<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'error'> {
	control: Control<Values, unknown, Output>;
	name: FieldPath<Values>;
}

/** A text field that belongs to a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({ control, name, ...rest }: Props<Values, Output>) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error }
	} = useController({ control, name });
	return <TextField {...rest} ref={ref} value={String(value ?? '')} onChangeText={onChange} onBlur={onBlur} error={error?.message} />;
}

/** Puts a refusal beside the field that it names. Any other failure becomes a toast. */
export function showFormFailure<Values extends FieldValues>(form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>, error: unknown): void {
	const { field, message } = failureOf(error);
	if (field && field in form.getValues()) form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
	else toast.error(message);
}
