import type { Credentials } from '@bim/client';
import { signInPalette } from '@bim/look';
import type { SignInFlow } from '@bim/state';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextInput, View } from 'react-native';
import type { IconName } from '../../../componentUI';
import { Icon, Text } from '../../../componentUI';
import { styles } from '../styles';

interface Props extends TextInputProps {
	form: SignInFlow['form'];
	name: keyof Credentials;
	icon: IconName;
	isRefused?: boolean;
	trailing?: ReactNode;
}

export function CredentialField({ form, name, icon, isRefused, trailing, ...rest }: Props) {
	const { t } = useTranslation('signIn');
	const {
		field: { ref, value, onChange },
		fieldState: { error }
	} = useController({ control: form.control, name });

	function changeText(text: string) {
		form.clearErrors(name);
		onChange(text);
	}

	return (
		<View style={styles.field}>
			<View style={[styles.box, (isRefused || !!error) && styles.refused]}>
				<Icon name={icon} tone="muted" />
				<TextInput
					{...rest}
					ref={ref}
					value={value}
					onChangeText={changeText}
					aria-label={t(name)}
					placeholder={t(name)}
					placeholderTextColor={signInPalette.placeholder}
					autoCapitalize="none"
					autoCorrect={false}
					style={styles.input}
				/>
				{trailing}
			</View>
			{error && (
				<Text role="alert" weight="500" style={styles.error}>
					{error.message}
				</Text>
			)}
		</View>
	);
}
