/** Why the server can say no, with the HTTP status that each reason travels as. */
export const REFUSAL_STATUS = {
	signedOut: 403,
	notActive: 403,
	emailUnverified: 403,
	passwordNeeded: 403,
	forbidden: 403,
	readOnly: 403,
	invalid: 400,
	conflict: 400,
	formerMember: 400,
	rateLimited: 429,
	misconfigured: 503
} as const;

export type RefusalReason = keyof typeof REFUSAL_STATUS;

/** A deliberate "no", in words fit to show to the person who asked. */
export class Refusal extends Error {
	override readonly name = 'Refusal';

	constructor(
		readonly reason: RefusalReason,
		message: string,
		readonly field?: string
	) {
		super(message);
	}
}

export const notActive = () => new Refusal('notActive', 'Your account is not active in this organisation.');

/** One answer for "missing" and "not yours", so that ids reveal nothing. */
export const forbidden = () => new Refusal('forbidden', 'This does not exist, or you do not have access to it.');
