import type { Identity } from '@bim/domain';
import { ACTION_NAMES, checkInput, definitionOf, forbidden, Refusal, refusalOfInput } from '@bim/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';
import { identifyCaller } from './core/caller';
import type { Org } from './core/org';
import { CALL_ALLOWANCE, spendAllowance } from './core/rate-limit';
import { isFreshPasswordSignIn, passwordNeeded, requireRecentPassword } from './core/recent-password';
import type { Caller } from './core/subject';
import { SUBJECTS } from './subjects';

/** A handler once its name is known only at run time. The action's own schema has vouched for the input. */
interface AnyHandler {
	(caller: Caller | DecodedIdToken, input: unknown): Promise<object | undefined>;
	preload?: (org: Org, input: unknown, identity: Identity) => DocumentReference[];
}

const handlers = new Map(SUBJECTS.flatMap((subject) => Object.entries(subject.handlers ?? {}) as [string, AnyHandler][]));

const envelope = z.object({
	action: z.enum(ACTION_NAMES, 'There is no such action.'),
	input: z.record(z.string(), z.unknown(), 'The input must be an object.').nullish()
});

/** Checks who is calling, then what they sent, and runs the action. Someone without access learns nothing about their input. */
export async function runAction(token: DecodedIdToken | undefined, request: unknown): Promise<object> {
	if (!token) throw new Refusal('signedOut', 'Sign in first.');
	const { action, input } = checkInput(envelope, request);
	const { access, recentPassword, input: schema } = definitionOf(action);
	const handler = handlers.get(action);
	if (!handler) throw new Error(`No handler for ${action}.`);

	if (access === 'password') {
		if (!isFreshPasswordSignIn(token)) throw passwordNeeded();
		return (await handler(token, checkInput(schema, input ?? {}))) ?? {};
	}

	const checked = schema.safeParse(input ?? {});
	const caller = await identifyCaller(token, (org, identity) => (checked.success && handler.preload?.(org, checked.data, identity)) || []);
	if (access === 'admin' && caller.member.role !== 'admin') throw forbidden();
	await spendAllowance(caller.org, caller.actorId, CALL_ALLOWANCE);
	if (!checked.success) throw refusalOfInput(checked.error);
	if (recentPassword) await requireRecentPassword(caller, input?.passwordProof);
	return (await handler(caller, checked.data)) ?? {};
}
