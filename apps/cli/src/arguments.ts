import { refusalOfInput } from '@bim/domain';
import { InvalidArgumentError } from 'commander';
import path from 'node:path';
import type * as z from 'zod';

/** Checks an argument with one of the API's own fields, so that a mistake is named before anything connects. */
export const checkedBy =
	<Value>(field: z.ZodType<Value>) =>
	(text: string): Value => {
		const result = field.safeParse(text);
		if (!result.success) throw new InvalidArgumentError(refusalOfInput(result.error).message);
		return result.data;
	};

/** npm runs a script in the project's root, but a path means the folder that it was typed in. */
export const typedPath = (text: string) => path.resolve(process.env.INIT_CWD ?? '', text);
