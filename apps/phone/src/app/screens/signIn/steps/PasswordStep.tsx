import type { SignInFlow } from '@bim/state';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, IconButton, Text } from '../../../componentUI';
import { CredentialField } from '../parts/CredentialField';
import { Heading } from '../parts/Heading';
import { SubmitButton } from '../parts/SubmitButton';
import { TextButton } from '../parts/TextButton';

export function PasswordStep({ flow }: { flow: SignInFlow }) {
	const { t } = useTranslation('signIn');
	const { form, problem, isBusy, resetSent, resendInSeconds } = flow;
	const email = useWatch({ control: form.control, name: 'email' });
	const [isShown, setShown] = useState(false);
	const resendLabel = resendInSeconds ? t('resendIn', { seconds: resendInSeconds }) : t('resend');

	return (
		<>
			<Heading title={t('passwordTitle')}>
				{t('signingInAs')}{' '}
				<Text tone="strong" weight="700">
					{email}
				</Text>
			</Heading>
			<CredentialField
				form={form}
				name="password"
				icon="lock-outline"
				autoFocus
				autoComplete="current-password"
				enterKeyHint="go"
				secureTextEntry={!isShown}
				isRefused={!!problem}
				onSubmitEditing={flow.submit}
				trailing={
					<IconButton
						icon={isShown ? 'eye-off-outline' : 'eye-outline'}
						tone="muted"
						label={t(isShown ? 'hide' : 'show')}
						onPress={() => setShown(!isShown)}
					/>
				}
			/>
			{!!problem && <Banner kind="error" message={problem} />}
			{resetSent && !problem && <Banner message={t('resetSent', { email })} />}
			<SubmitButton label={t('submit')} isBusy={isBusy} onPress={flow.submit} />
			<View>
				<TextButton label={resetSent ? resendLabel : t('forgot')} disabled={isBusy || resendInSeconds > 0} onPress={flow.requestReset} />
				<TextButton label={t('otherEmail')} disabled={isBusy} onPress={flow.changeEmail} />
			</View>
		</>
	);
}
