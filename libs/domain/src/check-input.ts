import type * as z from 'zod';
import { Refusal } from './refusal';

/** Names the first fault and the field it is in. */
export function refusalOfInput({ issues: [fault] }: z.ZodError): Refusal {
	return new Refusal('invalid', fault?.message ?? 'This input is not valid.', fault?.path.join('.') || undefined);
}

export function checkInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
	const result = schema.safeParse(value);
	if (!result.success) throw refusalOfInput(result.error);
	return result.data;
}
