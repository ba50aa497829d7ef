import type { ActionOutput } from '@bim/domain';
import { orderBy } from 'es-toolkit';
import type { AdminCommand, Desk } from '../desk/desk';
import { commandOf } from '../desk/desk';
import type { Fact } from '../desk/display';
import { defineForm } from '../desk/prompts';
import { t } from '../desk/words';

const daysOrNone = (typed: string) => (typed.trim() ? Number(typed) : null);

export function policiesForm(desk: Desk) {
	const { policies } = desk.organisation;
	const named = <Name extends keyof typeof policies>(name: Name) => {
		const key: keyof typeof policies = name;
		return { name, label: t(`policies.${key}.label`), hint: t(`policies.${key}.hint`) };
	};
	return defineForm({
		title: t('policies.title'),
		submitLabel: t('policies.save'),
		initial: { ...policies, maxSignInDays: String(policies.maxSignInDays ?? ''), offlineWipeDays: String(policies.offlineWipeDays ?? '') },
		fields: [
			{ ...named('requireAppLock'), kind: 'switch' },
			{ ...named('hidePushText'), kind: 'switch' },
			{ ...named('maxSignInDays'), kind: 'number', placeholder: t('policies.noLimit') },
			{ ...named('offlineWipeDays'), kind: 'number', placeholder: t('never') }
		],
		submit: (typed) =>
			desk.call('policy.update', {
				...typed,
				maxSignInDays: daysOrNone(typed.maxSignInDays),
				offlineWipeDays: daysOrNone(typed.offlineWipeDays)
			})
	});
}

export const keyFacts = (desk: Desk, { current, versions }: ActionOutput<'encryption.status'>): Fact[] =>
	orderBy(versions, ['version'], ['desc']).map(({ version, createdAt }) => ({
		label: t(version === current ? 'encryption.current' : 'encryption.retiring'),
		value: t('encryption.version', { version, time: desk.timeOf(createdAt) })
	}));

export function rotateKeyCommand(desk: Desk) {
	const warning = { title: t('encryption.rotateTitle'), message: t('encryption.rotateMessage') };
	return commandOf(desk, { label: t('encryption.rotate'), icon: 'key-change', warning }, async () => {
		await desk.call('encryption.rotate', {});
		return t('encryption.started');
	});
}

export const retentionSummary = ({ organisation: { retentionDays } }: Desk) =>
	retentionDays ? t('retention.on', { count: retentionDays }) : t('retention.off');

async function setRetentionAfterPreview(desk: Desk, days: number) {
	const { messages, media, held, isPartial } = await desk.call('retention.preview', { days });
	const amounts = { messages: t('retention.messages', { count: messages }), media: t('retention.media', { count: media }) };
	const going = t(isPartial ? 'retention.previewAtLeast' : 'retention.preview', amounts);
	await desk.ask({
		title: t('retention.previewTitle', { count: days }),
		message: held > 0 ? `${going}\n\n${t('retention.held', { count: held })}` : going,
		answers: [{ value: 'yes', label: t('retention.confirm'), destructive: true }]
	});
	await desk.call('retention.set', { days });
}

export function retentionCommands(desk: Desk): AdminCommand[] {
	const { retentionDays } = desk.organisation;

	const set = commandOf(desk, { label: t(retentionDays ? 'retention.change' : 'retention.set'), icon: 'delete-clock-outline' }, async () => {
		await desk.fill({
			title: t('retention.title'),
			intro: t('retention.intro'),
			submitLabel: t('retention.review'),
			initial: { days: String(retentionDays ?? '') },
			fields: [{ name: 'days', kind: 'number', label: t('retention.days') }],
			submit: ({ days }) => setRetentionAfterPreview(desk, Number(days))
		});
		return t('saved');
	});

	const switchOff = commandOf(desk, { label: t('retention.switchOff'), icon: 'close' }, async () => {
		await desk.call('retention.set', { days: null });
		return t('saved');
	});

	return retentionDays ? [set, switchOff] : [set];
}
