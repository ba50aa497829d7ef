import { hasCode } from './firebase';

/** A `catch` handler for an error that means the work is already done. */
export const ignoring = (code: number | string) => (error: unknown) => {
	if (!hasCode(error, code)) throw error;
};
