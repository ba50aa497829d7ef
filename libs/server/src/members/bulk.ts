import { Refusal } from '@bim/domain';
import { partition, uniq } from 'es-toolkit';
import pMap from 'p-map';
import type { Handler } from '../core/subject';
import { reactivateMember, suspendMember } from './change-status';
import { sendInvitation } from './invite';
import { updateMember } from './update';

const MEMBERS_AT_ONCE = 8;

export const changeMany: Handler<'member.bulk'> = async (caller, { memberIds, change, departmentId }) => {
	if (change === 'move' && departmentId === undefined) throw new Refusal('invalid', 'Choose the department to move them to.', 'departmentId');
	const apply = {
		suspend: (memberId: string) => suspendMember(caller, memberId),
		reactivate: (memberId: string) => reactivateMember(caller, memberId),
		invite: (memberId: string) => sendInvitation(caller, memberId),
		move: (memberId: string) => updateMember(caller, { memberId, departmentId })
	}[change];

	const refused: { memberId: string; message: string }[] = [];
	const attempt = (memberId: string) =>
		apply(memberId).catch((error: unknown) => {
			if (!(error instanceof Refusal)) throw error;
			refused.push({ memberId, message: error.message });
		});

	// The caller comes last, so that suspending everyone leaves them as the admin who is kept.
	const [own, others] = partition(uniq(memberIds), (memberId) => memberId === caller.actorId);
	await pMap(others, attempt, { concurrency: MEMBERS_AT_ONCE });
	await pMap(own, attempt);
	return { changed: own.length + others.length - refused.length, refused };
};
