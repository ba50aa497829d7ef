import type { SignInFlow } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../componentUI';
import { CredentialField } from '../parts/CredentialField';
import { Heading } from '../parts/Heading';
import { SubmitButton } from '../parts/SubmitButton';

export function EmailStep({ flow: { form, submit }, endedByServer }: { flow: SignInFlow; endedByServer: boolean }) {
	const { t } = useTranslation('signIn');

	return (
		<>
			<Heading title={t('title')}>{t('subtitle')}</Heading>
			{endedByServer && <Banner message={t('endedByServer')} />}
			<CredentialField
				form={form}
				name="email"
				icon="email-outline"
				inputMode="email"
				autoComplete="username"
				enterKeyHint="next"
				onSubmitEditing={submit}
			/>
			<SubmitButton label={t('continue')} onPress={submit} />
		</>
	);
}
