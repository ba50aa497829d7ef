import type { Subject } from '../core/subject';
import { addMember } from './add';
import { changeMany } from './bulk';
import { answerEmailChange, cancelEmailChange, changeEmail } from './change-email';
import { finishStalledDepartures, reactivateMember, removeMember, suspendMember } from './change-status';
import { sendInvitation } from './invite';
import { getMember, listMembers } from './list';
import { updateMember } from './update';

export const members: Subject = {
	handlers: {
		'member.list': listMembers,
		'member.get': getMember,
		'member.add': addMember,
		'member.update': (caller, input) => updateMember(caller, input),
		'member.changeEmail': changeEmail,
		'member.cancelEmailChange': cancelEmailChange,
		'member.suspend': (caller, { memberId }) => suspendMember(caller, memberId),
		'member.reactivate': (caller, { memberId }) => reactivateMember(caller, memberId),
		'member.remove': (caller, { memberId }) => removeMember(caller, memberId, 'member.remove'),
		'member.bulk': changeMany,
		'invitation.send': (caller, { memberId }) => sendInvitation(caller, memberId),
		'invitation.cancel': (caller, { memberId }) => removeMember(caller, memberId, 'invitation.cancel'),
		'profile.update': (caller, { displayName }) => updateMember(caller, { memberId: caller.actorId, displayName }, 'profile.update'),
		'profile.answerEmailChange': answerEmailChange
	},
	sweep: finishStalledDepartures
};
