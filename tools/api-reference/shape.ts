import { millisField } from '@bim/domain';
import * as z from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

const LONGEST_LINE = 100;

function fieldsOf({ properties = {}, required = [] }: Schema): string {
	const fields = Object.entries(properties as Record<string, Schema>).map(([name, field]) => {
		const fallback = 'default' in field ? ` = ${JSON.stringify(field.default)}` : '';
		const note = field.description && field.description !== millisField.description ? `  // ${field.description}` : '';
		return `${name}${required.includes(name) ? '' : '?'}: ${typeOf(field)}${fallback}${note}`;
	});
	const oneLine = fields.length > 0 ? `{ ${fields.join(', ')} }` : '{}';
	return oneLine.length <= LONGEST_LINE && !/\/\/|\n/.test(oneLine) ? oneLine : `{\n${fields.join('\n').replace(/^/gm, '  ')}\n}`;
}

function typeOf(schema: Schema): string {
	const choices = schema.anyOf ?? schema.oneOf;
	const values = schema.enum ?? ('const' in schema ? [schema.const] : undefined);
	if (choices) return choices.map(typeOf).join(' | ');
	if (values) return values.map((value) => JSON.stringify(value)).join(' | ');
	if (schema.description === millisField.description) return 'time';
	if (schema.type === 'array') return `[${typeOf(schema.items as Schema)}]`;
	if (schema.properties) return fieldsOf(schema);
	if (schema.type === 'object') return `{ [key]: ${typeOf(schema.additionalProperties as Schema)} }`;
	return schema.format ?? [schema.type ?? 'any'].flat().join(' | ');
}

/** A schema in a notation close to TypeScript's, with its defaults and descriptions. */
export const shapeOf = (schema: z.ZodType, io: 'input' | 'output') => typeOf(z.toJSONSchema(schema, { io, unrepresentable: 'any' }));
