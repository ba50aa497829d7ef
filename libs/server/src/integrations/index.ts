import { isIntegrationSender } from '@bim/domain';
import type { Subject } from '../core/subject';
import { createApiKey, listApiKeys, revokeApiKey } from './api-keys';
import { announce, deliveryJob, forgetOldDeliveries } from './webhooks/delivery';
import { getWebhook, removeWebhook, setWebhook, testWebhook } from './webhooks/manage';

export const integrations: Subject = {
	handlers: {
		'key.list': listApiKeys,
		'key.create': createApiKey,
		'key.revoke': revokeApiKey,
		'webhook.get': getWebhook,
		'webhook.set': setWebhook,
		'webhook.remove': removeWebhook,
		'webhook.test': testWebhook
	},
	jobs: [deliveryJob],
	async onMessageCreated({ org, organisation, message }) {
		// Integrations' own posts fire no event, so a receiver that posts back cannot start a loop.
		const isFromMember = message.kind !== 'system' && !isIntegrationSender(message.senderId);
		if (!organisation.webhookActive || !isFromMember) return;
		await announce(org, { event: 'message.created', conversationId: message.conversationId, messageId: message.id }, message.createdAt);
	},
	async onAudited(org, { action, targetId, at }, organisation) {
		if (action !== 'member.add' || !targetId || !organisation.webhookActive) return;
		await announce(org, { event: 'member.added', memberId: targetId }, at);
	},
	sweep: forgetOldDeliveries
};
