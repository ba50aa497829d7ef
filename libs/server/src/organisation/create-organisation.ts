import {
	BOT_MEMBER_ID,
	checkInput,
	DEFAULT_POLICIES,
	displayNameField,
	emailField,
	OPERATOR_ACTOR_ID,
	organisationNameField,
	SERVER_DATA_FORMAT,
	timeZoneField
} from '@bim/domain';
import { i18n } from '@bim/text';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { stageAudit } from '../audit/stage-audit';
import { firestore } from '../core/firebase';
import { Org } from '../core/org';
import { freshKeyring, stageFirstKeys } from '../keys/keyring';
import { accountRef } from '../members/accounts';
import { stageAddition } from '../members/add';
import { admit } from '../members/admit';
import { stageNewMember } from '../members/member-documents';

const newOrganisation = z.object({
	name: organisationNameField,
	adminEmail: emailField,
	adminName: displayNameField,
	timeZone: timeZoneField.default('UTC')
});

/** The functions hold one master secret, so an organisation made under another could never open its keys. */
async function requireProjectSecret(): Promise<void> {
	const [oldest] = (await firestore().collection('orgs').orderBy('createdAt').limit(1).select().get()).docs;
	if (oldest) await freshKeyring(new Org(oldest.id));
}

/** Creates an organisation with its keys, its bot and an active first admin, who is mailed a link to set a password. */
export async function createOrganisation(input: z.input<typeof newOrganisation>) {
	const { name, adminEmail, adminName, timeZone } = checkInput(newOrganisation, input);
	await requireProjectSecret();

	const org = new Org(firestore().collection('orgs').doc().id);
	const operator = { org, actorId: OPERATOR_ACTOR_ID };
	const bot = { email: '', displayName: i18n.t('server:botName'), role: 'bot', status: 'active', departmentId: null } as const;
	const admin = { email: adminEmail, displayName: adminName, role: 'admin', status: 'active', department: null } as const;
	const memberId = await firestore().runTransaction(async (transaction) => {
		const account = (await transaction.get(accountRef(adminEmail))).data();
		await stageFirstKeys(transaction, org);
		transaction.create(org.ref, {
			name,
			createdAt: FieldValue.serverTimestamp(),
			dataFormat: SERVER_DATA_FORMAT,
			timeZone,
			welcomeText: null,
			allowedDomains: [],
			policies: DEFAULT_POLICIES,
			retentionDays: null,
			purgedBefore: null,
			webhookActive: false
		});
		stageAudit(transaction, operator, 'org.create', org.id, { name, before: null, after: { name, timeZone } });
		stageNewMember(transaction, org, BOT_MEMBER_ID, bot);
		return stageAddition(transaction, operator, admin, account);
	});

	return { orgId: org.id, memberId, invitationError: await admit(org, memberId, adminEmail, { invite: true }) };
}
