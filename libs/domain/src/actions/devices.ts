import * as z from 'zod';
import { idField, lineUpTo, millisField } from '../fields';
import { LIMITS } from '../limits';
import { defineActions, nothing } from './define';

const whose = z.object({ memberId: idField.optional().describe('Yourself when left out') });
const deviceView = z.object({ id: idField, name: z.string(), createdAt: millisField, lastUsedAt: millisField });

export type DeviceView = z.output<typeof deviceView>;

export const deviceActions = defineActions({
	'device.enrol': {
		summary: 'Turns a password sign-in into a device token. Lists the organisations instead when the address belongs to several.',
		access: 'password',
		input: z.object({ name: lineUpTo('Device name', LIMITS.nameLength), orgId: idField.optional() }),
		output: z.union([
			z.object({ token: z.string(), orgId: idField, memberId: idField, deviceId: idField }),
			z.object({ organisations: z.array(z.object({ id: idField, name: z.string() })) })
		])
	},
	'device.checkIn': {
		summary: 'Notes that this device is in use, and ends the devices that predate a password change.',
		access: 'member',
		input: nothing,
		output: z.object({ now: millisField })
	},
	'device.list': {
		summary: "Lists a member's signed-in devices.",
		access: 'ownerOrAdmin',
		reads: true,
		input: whose,
		output: z.object({ items: z.array(deviceView) })
	},
	'device.revoke': {
		summary: 'Signs one device out.',
		access: 'ownerOrAdmin',
		input: z.object({ deviceId: idField }),
		output: nothing
	},
	'device.revokeAll': {
		summary: "Signs out all of a member's devices but the calling one.",
		access: 'ownerOrAdmin',
		input: whose,
		output: z.object({ count: z.int() })
	}
});
