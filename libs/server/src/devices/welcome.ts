import type { MemberDoc, OrganisationDoc } from '@bim/domain';
import { BOT_MEMBER_ID, directConversationId } from '@bim/domain';
import { i18n } from '@bim/text';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { stageConversation } from '../conversations/stage-conversation';
import type { Org } from '../core/org';
import { stageMessage } from '../messages/stage-message';

/** Has the bot greet a member, unless it did in an earlier employment. It must be the transaction's last read. */
export async function stageWelcome(transaction: Transaction, org: Org, organisation: OrganisationDoc, memberId: string, member: MemberDoc) {
	const conversationId = directConversationId(BOT_MEMBER_ID, memberId);
	if ((await transaction.get(org.conversations.doc(conversationId))).exists) return;

	const text = organisation.welcomeText ?? i18n.t('server:welcome', { name: member.displayName, organisation: organisation.name });
	stageConversation(transaction, org, conversationId, { type: 'direct', memberIds: [BOT_MEMBER_ID, memberId] });
	await stageMessage(transaction, org, { id: randomUUID(), conversationId, senderId: BOT_MEMBER_ID, kind: 'system', body: { text } });
}
