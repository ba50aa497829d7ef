import type { RefusalReason } from '@bim/domain';
import { Refusal } from '@bim/domain';

/** An error as plain data, fit for the store and for showing. */
export interface Failure {
	reason: RefusalReason | 'unanswered';
	message: string;
	field?: string;
}

export function failureOf(error: unknown): Failure {
	if (error instanceof Refusal) return { reason: error.reason, message: error.message, field: error.field };
	return { reason: 'unanswered', message: error instanceof Error ? error.message : String(error) };
}
