import type { OrganisationChoice } from '@bim/client';
import { signInProblemOf } from '@bim/client';
import { credentialsSchema, emailField, SECOND_MS } from '@bim/domain';
import { i18n } from '@bim/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { failureOf } from '../core/failure';
import type { Session } from './session';

const RESEND_AFTER_MS = 59 * SECOND_MS;

type Stage = { step: 'email' | 'password' } | { step: 'organisation'; organisations: OrganisationChoice[] };

export function signInFailureText(error: unknown): string {
	const problem = signInProblemOf(error);
	return problem ? i18n.t(`problem.${problem}`, { ns: 'signIn' }) : failureOf(error).message;
}

// Timers stop while the person is in their mail app, so what is left is read from the clock.
function useCountdown() {
	const [left, setLeft] = useState({ endsAt: 0, seconds: 0 });
	const countTo = (endsAt: number) => setLeft({ endsAt, seconds: Math.max(0, Math.round((endsAt - Date.now()) / SECOND_MS)) });

	useEffect(() => {
		if (!left.seconds) return;
		const timer = setTimeout(countTo, SECOND_MS, left.endsAt);
		return () => clearTimeout(timer);
	}, [left]);

	return { seconds: left.seconds, hasStarted: left.endsAt > 0, start: (ms: number) => countTo(Date.now() + ms), clear: () => countTo(0) };
}

/** The steps of signing in, for any view: the e-mail, the password, then the organisation when the address has several. */
export function useSignIn(session: Pick<Session<unknown>, 'signIn' | 'requestPasswordReset'>) {
	const form = useForm({ resolver: zodResolver(credentialsSchema), defaultValues: { email: '', password: '' } });
	const [stage, setStage] = useState<Stage>({ step: 'email' });
	const [problem, setProblem] = useState<string>();
	const [isBusy, setBusy] = useState(false);
	const resend = useCountdown();

	async function attempt(work: () => Promise<void>) {
		if (isBusy) return;
		setProblem(undefined);
		setBusy(true);
		await work().catch((error: unknown) => setProblem(signInFailureText(error)));
		setBusy(false);
	}

	async function submitEmail() {
		if (!(await form.trigger('email', { shouldFocus: true }))) return;
		form.setValue('email', emailField.parse(form.getValues('email')));
		setStage({ step: 'password' });
	}

	const enrol = (orgId?: string) =>
		form.handleSubmit((credentials) =>
			attempt(async () => {
				const organisations = await session.signIn(credentials, orgId);
				if (organisations) setStage({ step: 'organisation', organisations });
			})
		)();

	async function sendResetLink() {
		await session.requestPasswordReset(form.getValues('email'));
		resend.start(RESEND_AFTER_MS);
	}

	function changeEmail() {
		form.reset({ email: form.getValues('email'), password: '' });
		setProblem(undefined);
		resend.clear();
		setStage({ step: 'email' });
	}

	return {
		form,
		step: stage.step,
		organisations: stage.step === 'organisation' ? stage.organisations : [],
		/** A sentence that says why the last attempt failed. */
		problem,
		isBusy,
		resetSent: resend.hasStarted,
		resendInSeconds: resend.seconds,
		/** Submits the e-mail or the password, whichever is being asked for. */
		submit: () => void (stage.step === 'email' ? submitEmail() : enrol()),
		chooseOrganisation: (orgId: string) => void enrol(orgId),
		requestReset: () => void attempt(sendResetLink),
		changeEmail
	};
}

export type SignInFlow = ReturnType<typeof useSignIn>;
