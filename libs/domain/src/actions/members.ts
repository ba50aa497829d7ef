import * as z from 'zod';
import { ASSIGNABLE_ROLES, MEMBER_STATUSES } from '../documents/member';
import { cursorField, departmentNameField, displayNameField, emailField, idField, millisField, searchField } from '../fields';
import { LIMITS } from '../limits';
import { created, defineActions, nothing, pageOf } from './define';

export const roleField = z.enum(ASSIGNABLE_ROLES, 'Role must be member or admin.');
export const pageSize = z.int().min(1).max(1000).default(LIMITS.listPage);
const oneMember = z.object({ memberId: idField });

const memberView = z.object({
	id: idField,
	email: z.string(),
	displayName: z.string(),
	avatarUrl: z.string().nullable(),
	departmentId: idField.nullable(),
	role: roleField,
	status: z.enum(MEMBER_STATUSES),
	createdAt: millisField,
	lastSignInAt: millisField.nullable(),
	invitationSentAt: millisField.nullable(),
	invitationError: z.string().nullable()
});
const memberDetail = memberView.extend({
	pendingEmail: z.string().nullable(),
	hold: z.object({ reason: z.string(), placedAt: millisField }).nullable()
});

export type MemberView = z.output<typeof memberView>;
export type MemberDetail = z.output<typeof memberDetail>;

export const memberActions = defineActions({
	'member.list': {
		summary: 'Gives a page of members. Removed members show only when asked for; the bot never does.',
		access: 'admin',
		reads: true,
		input: z.object({
			search: searchField.optional(),
			status: z.enum(MEMBER_STATUSES).optional(),
			departmentId: idField.optional(),
			role: roleField.optional(),
			sort: z.enum(['name', 'email', 'createdAt']).default('name'),
			direction: z.enum(['asc', 'desc']).default('asc'),
			size: pageSize,
			cursor: cursorField.optional()
		}),
		output: pageOf(memberView)
	},
	'member.get': { summary: "Gives one member's details.", access: 'admin', reads: true, input: oneMember, output: memberDetail },
	'member.add': {
		summary: "Invites a member. A removed person's address is refused as `formerMember` until `former` says who this is.",
		access: 'admin',
		input: z.object({
			email: emailField,
			displayName: displayNameField,
			role: roleField,
			departmentId: idField.nullish(),
			departmentName: departmentNameField.optional().describe('Created when no department has this name'),
			former: z.enum(['samePerson', 'newPerson']).optional(),
			invite: z.boolean().default(true).describe('Send the invitation now')
		}),
		output: created.extend({ invitationError: z.string().nullable() })
	},
	'member.update': {
		summary: "Changes a member's name, department or role.",
		access: 'admin',
		input: oneMember.extend({ displayName: displayNameField.optional(), departmentId: idField.nullish(), role: roleField.optional() }),
		output: nothing
	},
	'member.changeEmail': {
		summary: 'Changes an address. For anyone who has ever signed in, the change waits for their own confirmation.',
		access: 'admin',
		input: oneMember.extend({ email: emailField }),
		output: z.object({ pending: z.boolean() })
	},
	'member.cancelEmailChange': { summary: 'Withdraws a waiting change of address.', access: 'admin', input: oneMember, output: nothing },
	'member.suspend': { summary: "Ends a member's access until they are reactivated.", access: 'admin', input: oneMember, output: nothing },
	'member.reactivate': { summary: 'Lets a suspended member sign in again.', access: 'admin', input: oneMember, output: nothing },
	'member.remove': { summary: "Ends a member's access and keeps their messages.", access: 'admin', input: oneMember, output: nothing },
	'member.bulk': {
		summary: 'Suspends, reactivates, moves or invites several members, and names those that were refused.',
		access: 'admin',
		input: z.object({
			memberIds: z.array(idField).min(1).max(LIMITS.bulkMembers, `Select at most ${LIMITS.bulkMembers} members at a time.`),
			change: z.enum(['suspend', 'reactivate', 'move', 'invite']),
			departmentId: idField.nullish().describe('Where `move` puts them')
		}),
		output: z.object({ changed: z.int(), refused: z.array(z.object({ memberId: idField, message: z.string() })) })
	},
	'invitation.send': { summary: 'Sends an invitation, or sends it again.', access: 'admin', input: oneMember, output: nothing },
	'invitation.cancel': { summary: 'Withdraws an invitation.', access: 'admin', input: oneMember, output: nothing },
	'profile.update': {
		summary: 'Changes your own display name.',
		access: 'member',
		input: z.object({ displayName: displayNameField }),
		output: nothing
	},
	'profile.answerEmailChange': {
		summary: 'Accepts or declines the change of your address that an admin asked for.',
		access: 'member',
		input: z.object({ email: emailField.describe('The address you were shown'), accept: z.boolean() }),
		output: nothing
	}
});
