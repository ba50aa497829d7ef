import type { SignInFlow } from '@bim/state';
import { useSignIn } from '@bim/state';
import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Labelled } from '../../components/Controls';
import { Logo, Notice } from '../../components/Marks';
import { session } from '../../session';

interface StepProps {
	flow: SignInFlow;
}

function Credential({ flow, name, ...input }: StepProps & ComponentProps<'input'> & { name: 'email' | 'password' }) {
	const { t } = useTranslation('signIn');
	const { field, fieldState } = useController({ control: flow.form.control, name });
	return (
		<>
			<Labelled label={t(name)} error={fieldState.error?.message}>
				{(described) => <input {...described} {...field} {...input} autoFocus className="control" />}
			</Labelled>
			<Button type="submit" look="primary" isBusy={flow.isBusy}>
				{t(name === 'email' ? 'continue' : 'submit')}
			</Button>
		</>
	);
}

const EmailStep = ({ flow }: StepProps) => <Credential flow={flow} name="email" type="email" autoComplete="username" />;

function PasswordStep({ flow }: StepProps) {
	const { t } = useTranslation('signIn');
	const seconds = flow.resendInSeconds;
	return (
		<>
			{/* Tells a password manager whose password this is. */}
			<input hidden readOnly autoComplete="username" value={flow.form.getValues('email')} />
			<Credential flow={flow} name="password" type="password" autoComplete="current-password" />
			{flow.resetSent && <Notice tone="good">{t('resetSent', { email: flow.form.getValues('email') })}</Notice>}
			<div className="flex flex-col">
				<Button look="plain" disabled={seconds > 0} onClick={flow.requestReset}>
					{seconds > 0 ? t('resendIn', { seconds }) : t(flow.resetSent ? 'resend' : 'forgot')}
				</Button>
				<Button look="plain" onClick={flow.changeEmail}>
					{t('otherEmail')}
				</Button>
			</div>
		</>
	);
}

const OrganisationStep = ({ flow }: StepProps) =>
	flow.organisations.map(({ id, name }) => (
		<Button key={id} icon="domain" disabled={flow.isBusy} onClick={() => flow.chooseOrganisation(id)}>
			{name}
		</Button>
	));

export function SignInPage({ endedByServer }: { endedByServer: boolean }) {
	const { t } = useTranslation(['signIn', 'admin', 'common']);
	const flow = useSignIn(session);
	const { title, subtitle, Step } = {
		email: { title: t('title'), subtitle: t('subtitle'), Step: EmailStep },
		password: { title: t('passwordTitle'), subtitle: flow.form.getValues('email'), Step: PasswordStep },
		organisation: { title: t('chooseOrganisation'), subtitle: t('severalOrganisations'), Step: OrganisationStep }
	}[flow.step];

	return (
		<main className="flex min-h-dvh flex-col items-center justify-center gap-6 bg-linear-to-b from-page to-active p-4">
			<div className="flex items-center gap-3">
				<Logo size={40} />
				<p>
					<span className="block text-base font-semibold">{t('common:appName')}</span>
					{t('admin:console.name')}
				</p>
			</div>
			<form
				noValidate
				className="flex w-full max-w-100 flex-col gap-4 rounded-lg border bg-card p-6 shadow-lg sm:p-8"
				onSubmit={(event) => {
					event.preventDefault();
					flow.submit();
				}}
			>
				<div className="mb-2 text-center">
					<h1 className="text-2xl font-semibold">{title}</h1>
					<p className="mt-1 wrap-anywhere text-secondary">{subtitle}</p>
				</div>
				{endedByServer && flow.step === 'email' && <Notice tone="waiting">{t('endedByServer')}</Notice>}
				{flow.problem && <Notice tone="bad">{flow.problem}</Notice>}
				<Step flow={flow} />
			</form>
		</main>
	);
}
