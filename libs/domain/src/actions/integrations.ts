import * as z from 'zod';
import { idField, lineUpTo, millisField } from '../fields';
import { LIMITS } from '../limits';
import { created, defineActions, nothing, passwordProof } from './define';

const apiKeyView = z.object({
	id: idField,
	label: z.string(),
	creatorName: z.string(),
	createdAt: millisField,
	lastUsedAt: millisField.nullable(),
	revokedAt: millisField.nullable()
});
const deliveryView = z.object({
	id: idField,
	event: z.string(),
	state: z.enum(['pending', 'delivered', 'failed']),
	attempts: z.int(),
	outcome: z.string().nullable().describe('What the last attempt met'),
	createdAt: millisField
});

export type ApiKeyView = z.output<typeof apiKeyView>;
export type DeliveryView = z.output<typeof deliveryView>;

export const integrationActions = defineActions({
	'key.list': { summary: 'Lists the API keys.', access: 'admin', reads: true, input: nothing, output: z.object({ items: z.array(apiKeyView) }) },
	'key.create': {
		summary: 'Creates an API key that posts under its label. The key is shown this once.',
		access: 'admin',
		recentPassword: true,
		input: z.object({ label: lineUpTo('Label', LIMITS.displayNameLength), passwordProof }),
		output: created.extend({ key: z.string() })
	},
	'key.revoke': { summary: 'Ends an API key at once.', access: 'admin', input: z.object({ keyId: idField }), output: nothing },
	'webhook.get': {
		summary: "Gives the webhook's address and its last deliveries.",
		access: 'admin',
		reads: true,
		input: nothing,
		output: z.object({ url: z.string().nullable(), deliveries: z.array(deliveryView) })
	},
	'webhook.set': {
		summary: 'Sets where events are delivered. The signing secret is shown this once.',
		access: 'admin',
		recentPassword: true,
		input: z.object({ url: z.url('Enter a full address, starting with https://.').max(2000), passwordProof }),
		output: z.object({ secret: z.string() })
	},
	'webhook.remove': { summary: 'Stops delivering events.', access: 'admin', input: nothing, output: nothing },
	'webhook.test': { summary: 'Delivers a test event.', access: 'admin', input: nothing, output: created }
});
