import { useForm, useWatch } from 'react-hook-form';
import { failureOf } from '../../core/failure';
import { InputFaults } from './checked-call';
import type { AdminForm, AdminFormValues } from './prompts';
import { Dismissed } from './prompts';

/** Drives a form. A fault shows beside the field that it names, or else as `failure`, and what was typed stays. */
export function useAdminForm(form: AdminForm, onDone: (result: unknown) => void) {
	const { control, formState, handleSubmit, reset, setError } = useForm({ values: form.initial, resetOptions: { keepDirtyValues: true } });
	const values = useWatch({ control }) as AdminFormValues;
	const fields = form.fields.filter(({ shownWhen }) => shownWhen?.(values) ?? true);

	function showFaults(error: unknown) {
		const faults = error instanceof InputFaults ? error.faults : [failureOf(error)];
		const marks = fields.flatMap(({ name }) => {
			const fault = faults.find(({ field }) => field?.split('.')[0] === name);
			return fault ? { name, message: fault.message } : [];
		});
		marks.forEach(({ name, message }, place) => setError(name, { message }, { shouldFocus: place === 0 }));
		if (marks.length === 0) setError('root', { message: failureOf(error).message });
	}

	const submit = handleSubmit(async (typed) => {
		try {
			const result = await form.submit(typed);
			reset(typed, { keepDirtyValues: false });
			onDone(result);
		} catch (error) {
			if (!(error instanceof Dismissed)) showFaults(error);
		}
	});

	const { isDirty, isSubmitting, errors } = formState;
	return { control, fields, isDirty, isSubmitting, failure: errors.root?.message, submit: () => void (isSubmitting || submit()) };
}

export type AdminFormState = ReturnType<typeof useAdminForm>;
