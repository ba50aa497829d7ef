import { participantId } from '@bim/domain';
import type { Org } from '../core/org';
import type { Handler } from '../core/subject';
import { freshKeyring } from '../keys/keyring';

const participantRefs = (org: Org, conversationIds: string[], memberId: string) =>
	conversationIds.map((conversationId) => org.participants.doc(participantId(conversationId, memberId)));

export const handOutKeys: Handler<'conversation.keys'> = async (caller, { conversationIds }) => {
	// A cached keyring could lack the version that another instance has just sealed with.
	const keyring = await freshKeyring(caller.org);
	const keys: Record<string, Record<string, string>> = {};
	for (const ref of participantRefs(caller.org, conversationIds, caller.actorId)) {
		const participant = (await caller.read(ref)).data();
		if (participant?.memberId !== caller.actorId) continue;
		keys[participant.conversationId] = keyring.exportKeysFor(`conversation:${participant.conversationId}`);
	}
	return { keys };
};

handOutKeys.preload = (org, { conversationIds }, { memberId }) => participantRefs(org, conversationIds, memberId);
