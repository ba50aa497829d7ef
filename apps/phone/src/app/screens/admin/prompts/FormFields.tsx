import type { AdminField, AdminFormState, TypedFieldKind } from '@bim/state';
import { useDesk } from '@bim/state';
import { noop } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { View } from 'react-native';
import { Choice, FormField, Icon, MenuGroup, SwitchRow, Text, Touchable } from '../../../componentUI';
import { useStyles } from './styles';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;
const KEYBOARDS = {
	text: {},
	email: { ...VERBATIM, inputMode: 'email' },
	url: { ...VERBATIM, inputMode: 'url' },
	password: { ...VERBATIM, secureTextEntry: true, autoComplete: 'current-password' },
	number: { inputMode: 'numeric' },
	paragraph: { multiline: true }
} satisfies Record<TypedFieldKind, TextInputProps>;

interface FieldProps<Kind> {
	field: Extract<AdminField, { kind: Kind }>;
	control: AdminFormState['control'];
}

function SwitchField({ field: { name, label, hint }, control }: FieldProps<'switch'>) {
	const { value, onChange } = useController({ name, control }).field;
	return (
		<MenuGroup>
			<SwitchRow title={label} description={hint} value={value === true} onChange={onChange} />
		</MenuGroup>
	);
}

function ChoiceField({ field: { name, label, hint, options, isShort }, control }: FieldProps<'choice'>) {
	const { t } = useTranslation('admin');
	const styles = useStyles();
	const { pick } = useDesk();
	const { field, fieldState } = useController({ name, control });
	const chosen = options.find(({ value }) => value === field.value)?.label ?? '';
	const error = fieldState.error?.message;
	const choose = () => void pick({ title: label, options, current: String(field.value) }).then(([{ value }]) => field.onChange(value), noop);

	return (
		<View style={styles.choice}>
			<Text variant="label" aria-hidden>
				{label}
			</Text>
			{isShort ? (
				<Choice label={label} options={options} value={field.value} onChange={field.onChange} />
			) : (
				<Touchable aria-label={t('named', { label, name: chosen })} onPress={choose} style={styles.chooser}>
					<Text tone="strong" numberOfLines={1} style={styles.chosen}>
						{chosen}
					</Text>
					<Icon name="chevron-right" tone="muted" />
				</Touchable>
			)}
			{!!(error ?? hint) && (
				<Text variant="caption" {...(error && { role: 'alert', tone: 'dangerText' })}>
					{error ?? hint}
				</Text>
			)}
		</View>
	);
}

export function FormFields({ state: { fields, control, submit }, autoFocus }: { state: AdminFormState; autoFocus?: boolean }) {
	function draw(field: AdminField, place: number) {
		if (field.kind === 'switch') return <SwitchField key={field.name} field={field} control={control} />;
		if (field.kind === 'choice') return <ChoiceField key={field.name} field={field} control={control} />;
		const { name, label, hint, placeholder, kind } = field;
		return (
			<FormField
				key={name}
				control={control}
				name={name}
				label={label}
				hint={hint}
				placeholder={placeholder}
				autoFocus={autoFocus && place === 0}
				onSubmitEditing={fields.length === 1 ? submit : undefined}
				{...KEYBOARDS[kind]}
			/>
		);
	}

	return fields.map(draw);
}
