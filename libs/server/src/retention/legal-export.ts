import type { ConversationDoc, MessageBody, MessageKind } from '@bim/domain';
import { forbidden, toLoaded } from '@bim/domain';
import { memoize } from 'es-toolkit';
import { writeAudit } from '../audit/stage-audit';
import type { Org } from '../core/org';
import { everyDoc, whereGiven } from '../core/page';
import type { Actor } from '../core/subject';
import { freshKeyring } from '../keys/keyring';
import { nullIfUnverified } from '../keys/unverified';
import { openMessage } from '../messages/seal-message';
import { readOrganisation } from '../organisation/read-organisation';
import type { Days } from '../organisation/within-days';
import { requireOrderedDays, withinDays } from '../organisation/within-days';
import { openOriginal, originalsOf } from './held-originals';

interface LegalRequest extends Pick<Days, 'from' | 'to'> {
	memberId: string;
	reason: string;
}

interface MessageVersion {
	messageId: string;
	senderId: string;
	kind: MessageKind;
	/** `kept` is what a legal hold saved from an edit, a deletion or retention. */
	version: 'current' | 'deleted' | 'kept' | 'unverified';
	sentAt: Date;
	/** When a current message was edited, a deleted one deleted, or a kept one replaced. */
	changedAt: Date | null;
	body: MessageBody | null;
}

async function* versionsIn(org: Org, conversationId: string, days: Days, onlySenderId?: string): AsyncGenerator<MessageVersion> {
	const messages = whereGiven(org.messages(conversationId), { senderId: onlySenderId });
	for await (const doc of everyDoc(withinDays(messages, 'createdAt', days), 'createdAt')) {
		const message = { ...toLoaded(doc.id, doc.data()), conversationId };
		const { id: messageId, senderId, kind, createdAt, editedAt, deletedAt } = message;
		const body = await openMessage(org, message).catch(nullIfUnverified);
		const changedAt = deletedAt ?? editedAt;
		const version = deletedAt ? 'deleted' : body ? 'current' : 'unverified';
		yield { messageId, senderId, kind, version, sentAt: new Date(createdAt), changedAt: changedAt ? new Date(changedAt) : null, body };
	}

	const originals = whereGiven(originalsOf(org), { conversationId, senderId: onlySenderId });
	for await (const doc of everyDoc(withinDays(originals, 'createdAt', days), 'createdAt')) {
		const { messageId, senderId, kind, createdAt, replacedAt } = toLoaded(doc.id, doc.data());
		const body = await openOriginal(org, doc.id, doc.data()).catch(nullIfUnverified);
		yield {
			messageId,
			senderId,
			kind,
			version: body ? 'kept' : 'unverified',
			sentAt: new Date(createdAt),
			changedAt: new Date(replacedAt),
			body
		};
	}
}

/** The member's own conversations in full, and of the other rooms only what they wrote before they left. */
async function* conversationsOf(org: Org, memberId: string): AsyncGenerator<ConversationDoc & { id: string; onlySenderId?: string }> {
	for await (const doc of everyDoc(org.conversations.where('memberIds', 'array-contains', memberId))) yield { ...doc.data(), id: doc.id };
	for await (const doc of everyDoc(org.conversations.where('type', '==', 'room'))) {
		if (!doc.data().memberIds.includes(memberId)) yield { ...doc.data(), id: doc.id, onlySenderId: memberId };
	}
}

async function* recordsOf(org: Org, memberId: string, days: Days) {
	const personOf = memoize(async (id: string) => {
		const member = (await org.members.doc(id).get()).data();
		return { id, name: member?.displayName ?? null, email: member?.email || null };
	});

	for await (const { id, type, name, memberIds, onlySenderId } of conversationsOf(org, memberId)) {
		const title = name ?? (await Promise.all(memberIds.map((participant) => personOf(participant)))).map((person) => person.name).join(' and ');
		for await (const { senderId, ...version } of versionsIn(org, id, days, onlySenderId)) {
			yield { conversation: { id, type, name: title }, sender: await personOf(senderId), ...version };
		}
	}
}

/** Opens a member's messages for a legal request. It is audited before anything is read, and refused without the master secret. */
export async function beginLegalExport(operator: Actor, { memberId, reason, from, to }: LegalRequest) {
	const { org } = operator;
	requireOrderedDays({ from, to });
	await freshKeyring(org);
	const { name, timeZone } = await readOrganisation(org);
	const member = (await org.members.doc(memberId).get()).data();
	if (!member) throw forbidden();

	const request = { reason, from: from ?? null, to: to ?? null };
	await writeAudit(operator, 'export.legal', memberId, { name: member.displayName, ...request });

	return {
		scope: { organisation: { id: org.id, name }, member: { id: memberId, name: member.displayName, email: member.email }, timeZone, ...request },
		records: recordsOf(org, memberId, { from, to, timeZone })
	};
}
