import type { ConversationDoc } from '../documents/conversation';
import type { MemberStatus } from '../documents/member';

export type ReadOnlyReason = 'archived' | 'suspended' | 'removed';

/** The other person in a direct conversation. */
export const partnerIdOf = ({ type, memberIds }: Pick<ConversationDoc, 'type' | 'memberIds'>, memberId: string) =>
	type === 'direct' ? memberIds.find((id) => id !== memberId) : undefined;

export function readOnlyReasonOf({ archived }: Pick<ConversationDoc, 'archived'>, partnerStatus?: MemberStatus): ReadOnlyReason | null {
	if (archived) return 'archived';
	return partnerStatus === 'suspended' || partnerStatus === 'removed' ? partnerStatus : null;
}
