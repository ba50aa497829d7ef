import { awaitsInvitation, Refusal } from '@bim/domain';
import { stageAudit } from '../audit/stage-audit';
import type { Allowance } from '../core/rate-limit';
import { spendAllowance } from '../core/rate-limit';
import type { Actor } from '../core/subject';
import { changeMember } from './access-member';
import { admit } from './admit';
import { memberViewOf } from './list';

/** Counted for each recipient. Firebase's daily mail quota is shared by the whole project. */
const INVITATION_ALLOWANCE: Allowance = { name: 'invitations', perMinute: 3 };

export async function sendInvitation(actor: Actor, memberId: string): Promise<void> {
	const { org } = actor;
	const email = await changeMember(org, memberId, async (transaction, member) => {
		const lacksAccount = member.status === 'active' && !member.authUserId;
		if (!lacksAccount && !awaitsInvitation(memberViewOf(memberId, member, member.record)))
			throw new Refusal('conflict', `${member.displayName} is ${member.status}, and needs no invitation.`, 'memberId');
		await spendAllowance(org, memberId, INVITATION_ALLOWANCE);
		stageAudit(transaction, actor, 'invitation.send', memberId, { name: member.displayName, email: member.email });
		return member.email;
	});
	const error = await admit(org, memberId, email, { invite: true });
	if (error) throw new Refusal('conflict', error);
}
