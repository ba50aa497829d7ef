import type { ActionInput, MemberStatus, MemberView } from '@bim/domain';
import { chunk } from 'es-toolkit';
import type { AdminCommand, Desk } from '../desk/desk';
import { commandOf } from '../desk/desk';
import { t } from '../desk/words';
import { departmentOptions } from './member-filter';

type Bulk = Omit<ActionInput<'member.bulk'>, 'memberIds'>;

export interface BulkProgress {
	done: number;
	total: number;
}

interface BulkWatcher {
	/** Called without a value when the work has stopped, for whatever reason. */
	onProgress: (progress?: BulkProgress) => void;
	onDone: () => void;
}

/** Well under what the server takes at once, so that each call is quick and progress shows. */
const MEMBERS_PER_CALL = 50;
const MOST_REFUSALS_NAMED = 20;

async function changeAll(desk: Desk, members: MemberView[], bulk: Bulk, { onProgress }: BulkWatcher) {
	const names = new Map(members.map(({ id, displayName }) => [id, displayName]));
	const outcome = { change: bulk.change, count: 0, refusals: [] as string[] };
	try {
		for (const memberIds of chunk([...names.keys()], MEMBERS_PER_CALL)) {
			onProgress({ done: outcome.count + outcome.refusals.length, total: members.length });
			const { changed, refused } = await desk.call('member.bulk', { ...bulk, memberIds });
			outcome.count += changed;
			outcome.refusals.push(...refused.map(({ memberId, message }) => t('bulk.refusal', { name: names.get(memberId) ?? memberId, message })));
		}
	} finally {
		onProgress();
	}
	return outcome;
}

/** What can be done to the selected members. Each command takes only those of them whose status it suits. */
export function bulkCommands(desk: Desk, selected: MemberView[], watcher: BulkWatcher): AdminCommand[] {
	async function report({ change, count, refusals }: Awaited<ReturnType<typeof changeAll>>) {
		watcher.onDone();
		if (count > 0) desk.notices.success(t(`bulk.done.${change}`, { count }));
		if (refusals.length === 0) return;

		const lines = refusals.slice(0, MOST_REFUSALS_NAMED);
		if (refusals.length > lines.length) lines.push(t('bulk.moreRefused', { count: refusals.length - lines.length }));
		await desk.ask({ title: t('bulk.refused', { count: refusals.length }), message: lines.join('\n'), answers: [] });
	}
	const apply = (members: MemberView[], change: Bulk['change']) => () => changeAll(desk, members, { change }, watcher).then(report);

	const move = (members: MemberView[]) =>
		commandOf(desk, { label: t('bulk.move'), icon: 'account-arrow-right-outline' }, async () =>
			report(
				await desk.fill({
					title: t('bulk.moveTitle', { count: members.length }),
					submitLabel: t('bulk.move'),
					initial: { departmentId: '' },
					fields: [{ name: 'departmentId', kind: 'choice', label: t('field.department'), options: departmentOptions(desk) }],
					submit: ({ departmentId }) => changeAll(desk, members, { change: 'move', departmentId: departmentId || null }, watcher)
				})
			)
		);
	const invite = (members: MemberView[]) => {
		const warning = { title: t('bulk.inviteTitle', { count: members.length }), message: t('bulk.inviteMessage') };
		return commandOf(desk, { label: t('bulk.invite'), icon: 'email-fast-outline', warning }, apply(members, 'invite'));
	};
	const reactivate = (members: MemberView[]) =>
		commandOf(desk, { label: t('reactivate.label'), icon: 'account-check-outline' }, apply(members, 'reactivate'));
	const suspend = (members: MemberView[]) => {
		const includesMe = members.some(({ id }) => id === desk.myId);
		const warning = { title: t('bulk.suspendTitle', { count: members.length }), message: t(includesMe ? 'member.ownAccess' : 'suspend.message') };
		return commandOf(desk, { label: t('suspend.label'), icon: 'pause-circle-outline', destructive: true, warning }, apply(members, 'suspend'));
	};

	const offer = (make: typeof move, ...statuses: MemberStatus[]) => {
		const suited = selected.filter(({ status }) => statuses.includes(status));
		return suited.length > 0 ? make(suited) : [];
	};
	return [
		offer(move, 'invited', 'active', 'suspended'),
		offer(invite, 'invited'),
		offer(reactivate, 'suspended'),
		offer(suspend, 'invited', 'active')
	].flat();
}
