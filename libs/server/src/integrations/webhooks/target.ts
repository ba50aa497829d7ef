import type { Sealed, StoredTime } from '@bim/domain';
import type { Binding } from '@bim/sealing';
import { openJson, sealJson } from '@bim/sealing';
import { Timestamp } from 'firebase-admin/firestore';
import type { Org } from '../../core/org';
import { keyringOf } from '../../keys/keyring';
import type { WebhookTarget } from './signed-post';

/** `webhooks/current`. The address is sealed like the secret, since receivers often put a token in it. */
export interface WebhookDoc {
	orgId: string;
	url: Sealed;
	secret: Sealed;
	active: boolean;
	setAt: StoredTime;
}

export const webhookRef = (org: Org) => org.collection<WebhookDoc>('webhooks').doc('current');
export const webhookBinding = (org: Org, field: keyof WebhookTarget): Binding => ['webhook', org.id, field];

export async function sealWebhook(org: Org, target: WebhookTarget): Promise<WebhookDoc> {
	const keys = (await keyringOf(org)).keysFor('integrations');
	const seal = (field: keyof WebhookTarget) => sealJson(keys, webhookBinding(org, field), target[field]);
	return { orgId: org.id, url: await seal('url'), secret: await seal('secret'), active: true, setAt: Timestamp.now() };
}

export async function openWebhook(org: Org, webhook: WebhookDoc | undefined): Promise<WebhookTarget | null> {
	if (!webhook?.active) return null;
	const open = async (field: keyof WebhookTarget) => {
		const keys = (await keyringOf(org, webhook[field].keyVersion)).keysFor('integrations');
		return openJson<string>(keys, webhookBinding(org, field), webhook[field]);
	};
	return { url: await open('url'), secret: await open('secret') };
}

export const currentWebhook = async (org: Org) => openWebhook(org, (await webhookRef(org).get()).data());
