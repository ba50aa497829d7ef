import type { AdminForm } from '@bim/state';
import { useAdminForm } from '@bim/state';
import { Banner, Button, FormScreen, Text, useDiscardGuard } from '../../../componentUI';
import { FormFields } from './FormFields';

/** A whole screen for one form. `onDone` may leave it without a question about unsaved changes. */
export function FormPage({ form, onDone }: { form: AdminForm; onDone: (result: unknown) => void }) {
	const state = useAdminForm(form, (result) => {
		allowLeaving();
		onDone(result);
	});
	const allowLeaving = useDiscardGuard(state.isDirty);
	const [first] = form.fields;
	const footer = (
		<>
			{!!state.failure && <Banner kind="error" message={state.failure} />}
			<Button kind={form.destructive ? 'danger' : 'primary'} label={form.submitLabel} busy={state.isSubmitting} onPress={state.submit} />
		</>
	);

	return (
		<FormScreen title={form.title} footer={footer}>
			{!!form.intro && <Text tone="muted">{form.intro}</Text>}
			<FormFields state={state} autoFocus={first && form.initial[first.name] === ''} />
		</FormScreen>
	);
}
