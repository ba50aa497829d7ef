import type { ActionInput, ActionName, ActionOutput, RefusalReason } from '@bim/domain';
import { functionsUrl, Refusal } from '@bim/domain';
import { FunctionsError, getFunctions, httpsCallableFromURL } from 'firebase/functions';
import type { Connection } from './connection';

/** No verdict came back, so the action may or may not have happened. */
export class UnansweredError extends Error {
	override readonly name = 'UnansweredError';

	constructor(cause?: unknown) {
		super('The server did not answer. Check your connection and try again.', { cause });
	}
}

/** Rejects with a `Refusal` or an `UnansweredError`. */
export type Call = <Name extends ActionName>(action: Name, input: ActionInput<Name>, options?: { timeout?: number }) => Promise<ActionOutput<Name>>;

function toFailure(error: unknown): Error {
	if (!(error instanceof FunctionsError)) return new UnansweredError(error);
	const { reason, field, message } = (error.details ?? {}) as { reason?: RefusalReason; field?: string | null; message?: string };
	// When a token cannot be refreshed the SDK calls without one, so "signed out" is no verdict either.
	if (!reason || reason === 'signedOut') return new UnansweredError(error);
	return new Refusal(reason, message ?? error.message, field ?? undefined);
}

// The SDK sends a field that is undefined as null, which an optional field does not accept.
const withoutUndefined = (input: unknown): unknown => JSON.parse(JSON.stringify(input));

export function callerOver({ app, auth, config }: Connection): Call {
	return async <Name extends ActionName>(action: Name, input: ActionInput<Name>, options?: { timeout?: number }) => {
		const callable = httpsCallableFromURL<unknown, ActionOutput<Name>>(getFunctions(app), `${functionsUrl(config)}/api`, options);
		const send = () => callable({ action, input: withoutUndefined(input) });
		const resendWithNewToken = async (error: unknown) => {
			if (!(error instanceof FunctionsError && error.code === 'functions/unauthenticated')) throw error;
			await auth.currentUser?.getIdToken(true);
			return send();
		};
		try {
			return (await send().catch(resendWithNewToken)).data;
		} catch (error) {
			throw toFailure(error);
		}
	};
}
