import type {
	ActionName,
	ActionOutput,
	AuditEntryDoc,
	CheckedInput,
	ConversationDoc,
	Identity,
	Loaded,
	MemberDoc,
	MessageDoc,
	OrganisationDoc
} from '@bim/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { DocumentData, DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import type { JobKind } from '../jobs/job';
import type { Org, Ref } from './org';

/** Who a change is made and audited for: a member, the operator or the system. */
export interface Actor {
	org: Org;
	actorId: string;
}

/** An active member on an enrolled device; `actorId` is their member id. */
export interface Caller extends Actor {
	member: MemberDoc;
	deviceId: string;
	enrolledAt: number;
	/** Reads a document, with no round trip when the handler preloaded it. */
	read<Doc extends DocumentData>(ref: Ref<Doc>): Promise<DocumentSnapshot<Doc, Doc>>;
}

export type Handler<Name extends ActionName> = ((
	caller: Name extends 'device.enrol' ? DecodedIdToken : Caller,
	input: CheckedInput<Name>
) => Promise<ActionOutput<Name> extends Record<string, never> ? void : ActionOutput<Name>>) & {
	/** Documents to fetch in the same round trip as the caller's own. */
	preload?: (org: Org, input: CheckedInput<Name>, identity: Identity) => DocumentReference[];
};

export type Handlers = { [Name in ActionName]: Handler<Name> };

export interface MessageCreated {
	org: Org;
	organisation: OrganisationDoc;
	conversation: Loaded<ConversationDoc>;
	message: Loaded<MessageDoc>;
}

/** What one folder of the server contributes. Triggers can repeat and arrive out of order, so every hook is safe to repeat. */
export interface Subject {
	handlers?: Partial<Handlers>;
	jobs?: JobKind[];
	onMessageCreated?: (event: MessageCreated) => Promise<void>;
	onAudited?: (org: Org, entry: Loaded<AuditEntryDoc>, organisation: OrganisationDoc) => Promise<void>;
	/** Runs about once a minute for each organisation. */
	sweep?: (org: Org) => Promise<void>;
}
