import type { ActionInput, MemberStatus, MemberView } from '@bim/domain';
import { LIMITS } from '@bim/domain';
import { chunk, keyBy } from 'es-toolkit';
import type { AdminCommand, Desk } from '../desk/desk';
import { commandOf } from '../desk/desk';
import { t } from '../desk/words';
import { departmentOptions } from './member-filter';

type Bulk = Omit<ActionInput<'member.bulk'>, 'memberIds'>;

async function changeAll(desk: Desk, members: MemberView[], bulk: Bulk) {
	const byId = keyBy(members, ({ id }) => id);
	const outcome = { change: bulk.change, count: 0, refusals: [] as string[] };
	for (const memberIds of chunk(Object.keys(byId), LIMITS.bulkMembers)) {
		const { changed, refused } = await desk.call('member.bulk', { ...bulk, memberIds });
		outcome.count += changed;
		outcome.refusals.push(
			...refused.map(({ memberId, message }) => t('bulk.refusal', { name: byId[memberId]?.displayName ?? memberId, message }))
		);
	}
	return outcome;
}

/** What can be done to the selected members. Each command takes only those of them whose status it suits. */
export function bulkCommands(desk: Desk, selected: MemberView[], onDone: () => void): AdminCommand[] {
	async function report({ change, count, refusals }: Awaited<ReturnType<typeof changeAll>>) {
		onDone();
		if (count > 0) desk.notices.success(t(`bulk.done.${change}`, { count }));
		if (refusals.length > 0) await desk.ask({ title: t('bulk.refused', { count: refusals.length }), message: refusals.join('\n'), answers: [] });
	}
	const apply = (members: MemberView[], change: Bulk['change']) => () => changeAll(desk, members, { change }).then(report);

	const move = (members: MemberView[]) =>
		commandOf(desk, { label: t('bulk.move'), icon: 'account-arrow-right-outline' }, async () =>
			report(
				await desk.fill({
					title: t('bulk.moveTitle', { count: members.length }),
					submitLabel: t('bulk.move'),
					initial: { departmentId: '' },
					fields: [{ name: 'departmentId', kind: 'choice', label: t('field.department'), options: departmentOptions(desk) }],
					submit: ({ departmentId }) => changeAll(desk, members, { change: 'move', departmentId: departmentId || null })
				})
			)
		);
	const invite = (members: MemberView[]) => commandOf(desk, { label: t('bulk.invite'), icon: 'email-fast-outline' }, apply(members, 'invite'));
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
