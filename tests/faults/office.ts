import { sweepOrg } from '@bim/server';
import { conversationClosed, conversationOpened, draftChanged, markChatRead, noteTyping, noteUse, selectViewIds } from '@bim/state';
import { chunk, range } from 'es-toolkit';
import pMap from 'p-map';
import { emptyRoom, write } from '../emulator/messaging/scenes';
import { setPasswordFromMail } from '../support/mail';
import { openMessenger } from '../support/messenger';
import { newEmail, newOrganisation } from '../support/people';

const ROOM_SIZE = 10;

async function signInOnAPhone({ email }) {
	await setPasswordFromMail(email);
	const phone = await openMessenger({ email });
	const { identity, call } = phone.dispatch((_dispatch, _getState, services) => services);
	return Object.assign(phone, { memberId: identity.memberId, call, conversationIds: [] });
}

/** Colleagues with a phone each. Everyone has one direct chat and one room of ten, in `conversationIds`. Call it with the triggers off. */
export async function openOffice(size) {
	const { org, admin } = await newOrganisation();
	const rows = range(size).map((index) => ({
		line: index + 2,
		email: newEmail(),
		displayName: `Colleague ${index}`,
		department: null,
		role: null
	}));
	await admin.call('import.start', { rows, invite: true });
	await sweepOrg(org);

	const phones = await pMap(rows, signInOnAPhone, { concurrency: 3 });
	async function gather(group, open) {
		const id = await open(group);
		for (const phone of group) phone.conversationIds.push(id);
	}
	const openDirect = async ([one, { memberId }]) => (await one.call('direct.open', { memberId })).id;
	await pMap(chunk(phones, 2), (pair) => gather(pair, openDirect), { concurrency: 3 });
	for (const team of chunk(phones, ROOM_SIZE)) await gather(team, () => emptyRoom(org, team));
	await pMap(phones, (phone, index) => phone.open(phone.conversationIds[index % 2]), { concurrency: 5 });
	return { org, phones };
}

/** What a person does for one message: goes to the conversation, reads it, types and sends. Gives the message's id. */
export async function takeATurn(phone, conversationId, text) {
	const [openId] = phone.select(selectViewIds);
	phone.dispatch(noteUse());
	if (openId !== conversationId) {
		if (openId) phone.dispatch(conversationClosed(openId));
		phone.dispatch(conversationOpened(conversationId));
	}
	phone.dispatch(markChatRead(conversationId));
	phone.dispatch(noteTyping(conversationId));
	phone.dispatch(draftChanged({ conversationId, text }));
	const id = await write(phone, conversationId, text);
	phone.dispatch(draftChanged({ conversationId, text: '' }));
	return id;
}
