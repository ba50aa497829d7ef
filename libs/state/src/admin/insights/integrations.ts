import type { ApiKeyView, DeliveryView } from '@bim/domain';
import { SECOND_MS } from '@bim/domain';
import { i18n } from '@bim/text';
import { useState } from 'react';
import { useAnswer } from '../../core/action-hooks';
import type { Desk } from '../desk/desk';
import { commandOf } from '../desk/desk';
import { useDesk } from '../desk/desk-provider';
import type { AdminTone, Standing } from '../desk/display';
import { useRefetchEvery } from '../desk/freshness';
import type { PromptOption } from '../desk/prompts';

const t = i18n.getFixedT(null, 'insights');

const TONE_BY_STATE: Record<DeliveryView['state'], AdminTone> = { pending: 'waiting', delivered: 'good', failed: 'bad' };

function curlLine({ serverUrl }: Desk, key: string, roomId = 'ROOM_ID') {
	return `curl ${serverUrl}/post/${roomId} -H 'Authorization: Bearer ${key}' -H 'Content-Type: application/json' -d '{"text":"Hello"}'`;
}

function keyRow(desk: Desk, { id, label, creatorName, createdAt, lastUsedAt, revokedAt }: ApiKeyView) {
	const warning = { title: t('keys.revokeTitle', { label }), message: t('keys.revokeMessage') };
	const revoke = commandOf(desk, { label: t('keys.revoke'), icon: 'delete-outline', destructive: true, warning }, async () => {
		await desk.call('key.revoke', { keyId: id });
		return t('keys.revokeDone', { label });
	});
	const standing: Standing = revokedAt ? { label: t('keys.revoked'), tone: 'neutral' } : { label: t('keys.active'), tone: 'good' };
	const lastUse = lastUsedAt ? t('keys.lastUsed', { time: desk.timeOf(lastUsedAt) }) : t('keys.unused');
	return {
		id,
		label,
		standing,
		story: t('keys.story', { name: creatorName, time: desk.timeOf(createdAt), lastUse }),
		revoke: revokedAt ? undefined : revoke
	};
}

/** A new key lives only in the state of the view that shows it, never in the store. */
export function useApiKeys() {
	const desk = useDesk();
	const { answer, failure, refetch } = useAnswer('key.list', {});
	const [key, setKey] = useState<string>();
	const [room, setRoom] = useState<PromptOption>();

	const create = commandOf(desk, { label: t('keys.create'), icon: 'plus' }, async () => {
		const created = await desk.fill({
			title: t('keys.create'),
			submitLabel: t('keys.submit'),
			initial: { label: '' },
			fields: [{ name: 'label', kind: 'text', label: t('keys.label'), hint: t('keys.labelHint') }],
			submit: (typed) => desk.call('key.create', typed)
		});
		setKey(created.key);
	});
	const chooseRoom = commandOf(
		desk,
		{ label: room ? t('keys.room', { name: room.label }) : t('keys.chooseRoom'), icon: 'forum-outline' },
		async () => {
			const [picked] = await desk.pick({ title: t('keys.chooseRoom'), among: 'rooms' });
			setRoom(picked);
		}
	);

	return {
		keys: answer?.items.map((item) => keyRow(desk, item)),
		failure,
		refetch,
		create,
		fresh: key ? { key, curl: curlLine(desk, key, room?.value), chooseRoom, hide: () => setKey(undefined) } : undefined
	};
}

const deliveryRow = (desk: Desk, { id, event, state, attempts, outcome, createdAt }: DeliveryView) => ({
	id,
	event,
	standing: { label: t(`webhook.state.${state}`), tone: TONE_BY_STATE[state] } satisfies Standing,
	story: [desk.timeOf(createdAt), t('webhook.attempts', { count: attempts }), outcome].filter(Boolean).join(' · ')
});

export function useWebhook() {
	const desk = useDesk();
	const { answer, failure, refetch } = useAnswer('webhook.get', {});
	useRefetchEvery(answer?.deliveries.some(({ state }) => state === 'pending') ? 2 * SECOND_MS : null, refetch);
	const [secret, setSecret] = useState<string>();
	const url = answer?.url;

	const set = commandOf(desk, { label: t(url ? 'webhook.change' : 'webhook.set'), icon: 'pencil-outline' }, async () => {
		const saved = await desk.fill({
			title: t('webhook.set'),
			intro: url ? t('webhook.newSecretIntro') : undefined,
			submitLabel: t('webhook.submit'),
			initial: { url: url ?? '' },
			fields: [{ name: 'url', kind: 'url', label: t('webhook.url'), hint: t('webhook.urlHint'), placeholder: 'https://' }],
			submit: (typed) => desk.call('webhook.set', typed)
		});
		setSecret(saved.secret);
	});
	const test = commandOf(desk, { label: t('webhook.test'), icon: 'send-outline' }, async () => {
		await desk.call('webhook.test', {});
		return t('webhook.testQueued');
	});
	const warning = { title: t('webhook.removeTitle'), message: t('webhook.removeMessage') };
	const remove = commandOf(desk, { label: t('webhook.remove'), icon: 'delete-outline', destructive: true, warning }, async () => {
		await desk.call('webhook.remove', {});
		setSecret(undefined);
		return t('webhook.removed');
	});

	return {
		webhook: answer && { url, deliveries: answer.deliveries.map((delivery) => deliveryRow(desk, delivery)) },
		failure,
		refetch,
		commands: url ? [test, set, remove] : [set],
		fresh: secret ? { secret, hide: () => setSecret(undefined) } : undefined
	};
}
