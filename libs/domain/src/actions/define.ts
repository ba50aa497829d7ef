import * as z from 'zod';
import { idField } from '../fields';

/**
 * Who may call an action. The router enforces `password` (a fresh password sign-in), `admin`, and that everyone else is an
 * active member on an enrolled device. Handlers enforce the rest when they load the thing that the input names.
 */
export type Access = 'password' | 'member' | 'participant' | 'owner' | 'ownerOrAdmin' | 'admin';

export interface ActionDefinition {
	summary: string;
	access: Access;
	/** Changes nothing, so callers may cache and repeat it. */
	reads?: true;
	/** Needs `passwordProof`, unless the device has just been enrolled. */
	recentPassword?: true;
	input: z.ZodType;
	output: z.ZodType;
}

export const defineActions = <const Table extends Record<string, ActionDefinition>>(table: Table) => table;

export const nothing = z.object({});
export const created = z.object({ id: idField });
export const passwordProof = z.string().max(4096).optional().describe('The ID token of a fresh password sign-in');
export const pageOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item), next: z.string().nullable() });
