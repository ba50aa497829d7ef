import type { Call } from '@bim/client';
import { signInProblemOf } from '@bim/client';
import { credentialsSchema, definitionOf, MINUTE_MS, Refusal } from '@bim/domain';
import { i18n } from '@bim/text';
import type * as z from 'zod';
import { failureOf } from '../../core/failure';
import type { Desk } from './desk';
import { t } from './words';

/** For an action whose work grows with the organisation: waits as long as the server may take. */
export const PATIENTLY = { timeout: 5 * MINUTE_MS };

/** Everything that an action's schema has against an input, so that a form can mark all its faulty fields at once. */
export class InputFaults extends Error {
	readonly faults: { field: string; message: string }[];

	constructor({ issues }: z.ZodError) {
		super(issues[0]?.message);
		this.faults = issues.map(({ path, message }) => ({ field: path.join('.'), message }));
	}
}

function check(schema: z.ZodType, input: unknown): void {
	const { error } = schema.safeParse(input);
	if (error) throw new InputFaults(error);
}

function refusePassword(error: unknown): never {
	const problem = signInProblemOf(error);
	if (!problem) throw error;
	const message = problem === 'wrongCredentials' ? t('password.wrong') : i18n.t(`problem.${problem}`, { ns: 'signIn' });
	throw new Refusal('invalid', message, 'password');
}

/** Checks the input before it is sent. When the server wants a recent password, asks for it and sends the action again. */
export function checkedCall(call: Call, fill: Desk['fill'], prove: (password: string) => Promise<string>): Call {
	const askForProof = () =>
		fill({
			title: t('password.title'),
			intro: t('password.intro'),
			submitLabel: t('password.submit'),
			initial: { password: '' },
			fields: [{ name: 'password', kind: 'password', label: t('password.label') }],
			async submit({ password }) {
				check(credentialsSchema.pick({ password: true }), { password });
				return prove(password).catch(refusePassword);
			}
		});

	return async (action, input, options) => {
		check(definitionOf(action).input, input);
		try {
			return await call(action, input, options);
		} catch (error) {
			if (failureOf(error).reason !== 'passwordNeeded') throw error;
			return call(action, { ...input, passwordProof: await askForProof() }, options);
		}
	};
}
