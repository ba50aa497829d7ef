import { signInProblemOf } from '@bim/client';
import { credentialsSchema } from '@bim/domain';
import { unlockWithPassword, useAppDispatch } from '@bim/state';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormField } from '../../componentUI';
import { useStyles } from './styles';

const passwordSchema = credentialsSchema.pick({ password: true });

export function PasswordUnlock() {
	const { t } = useTranslation(['settings', 'signIn']);
	const styles = useStyles();
	const dispatch = useAppDispatch();
	const form = useForm({ resolver: zodResolver(passwordSchema), defaultValues: { password: '' } });

	function showProblem(error: unknown) {
		const problem = signInProblemOf(error) ?? 'unanswered';
		form.setError('password', { message: problem === 'wrongCredentials' ? t('lock.wrongPassword') : t(`signIn:problem.${problem}`) });
	}
	const unlock = () => void form.handleSubmit(({ password }) => dispatch(unlockWithPassword(password)).catch(showProblem))();

	return (
		<View style={styles.form}>
			<FormField
				control={form.control}
				name="password"
				label={t('lock.password')}
				secureTextEntry
				autoFocus
				autoCapitalize="none"
				autoComplete="current-password"
				onSubmitEditing={unlock}
			/>
			<Button label={t('lock.unlock')} busy={form.formState.isSubmitting} onPress={unlock} />
		</View>
	);
}
