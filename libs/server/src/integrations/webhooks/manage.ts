import type { AuditAction } from '@bim/domain';
import { Refusal } from '@bim/domain';
import { randomBytes } from 'node:crypto';
import { stageAudit } from '../../audit/stage-audit';
import { firestore, isEmulated } from '../../core/firebase';
import type { Actor, Handler } from '../../core/subject';
import { checkWebhookAddress } from './address';
import { deliver, lastDeliveries } from './delivery';
import type { WebhookTarget } from './signed-post';
import { currentWebhook, openWebhook, sealWebhook, webhookRef } from './target';

// The rest of an address can hold a token, which has no place in the audit log.
const auditedPart = (target: WebhookTarget | null) => ({ url: target && new URL(target.url).origin });

function changeWebhook(actor: Actor, action: AuditAction, after: WebhookTarget | null): Promise<void> {
	const { org } = actor;
	return firestore().runTransaction(async (transaction) => {
		const before = await openWebhook(org, (await transaction.get(webhookRef(org))).data());
		if (!before && !after) return;
		if (after) transaction.set(webhookRef(org), await sealWebhook(org, after));
		else transaction.delete(webhookRef(org));
		transaction.update(org.ref, { webhookActive: after !== null });
		stageAudit(transaction, actor, action, null, { before: auditedPart(before), after: auditedPart(after) });
	});
}

export const getWebhook: Handler<'webhook.get'> = async ({ org }) => {
	const [target, deliveries] = await Promise.all([currentWebhook(org), lastDeliveries(org)]);
	return { url: target?.url ?? null, deliveries };
};

export const setWebhook: Handler<'webhook.set'> = async (caller, input) => {
	const url = new URL(input.url);
	checkWebhookAddress(url, { allowLoopback: isEmulated() });
	const secret = randomBytes(32).toString('hex');
	await changeWebhook(caller, 'webhook.set', { url: url.href, secret });
	return { secret };
};

export const removeWebhook: Handler<'webhook.remove'> = (caller) => changeWebhook(caller, 'webhook.remove', null);

export const testWebhook: Handler<'webhook.test'> = async (caller) => {
	if (!(await currentWebhook(caller.org))) throw new Refusal('conflict', 'Set a webhook URL first.');
	const batch = firestore().batch();
	stageAudit(batch, caller, 'webhook.test', null);
	return { id: await deliver(caller.org, { event: 'ping' }, Date.now(), batch) };
};
