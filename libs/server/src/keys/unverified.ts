import { MissingKeyError, UnverifiedError } from '@bim/sealing';

/** The server holds every key version in use, so a value that names another one has been tampered with too. */
export const isUnverified = (error: unknown) => error instanceof UnverifiedError || error instanceof MissingKeyError;

/** A `catch` handler for work that must go on past one damaged value. */
export function nullIfUnverified(error: unknown): null {
	if (isUnverified(error)) return null;
	throw error;
}
