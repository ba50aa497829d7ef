import { connectInMemory } from '@bim/client';
import { backUp, firestore, MASTER_SECRET_NAME, newMasterSecret, nodeCipherKey } from '@bim/server';
import { conversationOpened, createMessengerSession, draftChanged, keepMedia, selectConversationStatus, sendMessage } from '@bim/state';
import { mapValues } from 'es-toolkit';
import { hash, randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { stageRewrap } from '../../../libs/server/src/keys/versions';
import { backend } from '../../support/backend';
import { fullOrganisation } from '../../support/full-organisation';
import { PASSWORD } from '../../support/mail';
import { samplePhoto } from '../../support/media';
import { nodePlatform } from '../../support/node-platform';
import { readHistory } from '../../support/read-history';
import { startReceiver } from '../../support/receiver';

/** Longer than a device puts off saving. */
const SAVED_AFTER_MS = 5000;

/** What a phone stores once it has read a chat and then, offline, typed a draft and queued a text and a photo. */
async function deviceOf({ email }, conversationId, { draft, unsent }) {
	const key = randomBytes(32);
	const platform = nodePlatform({ deviceKey: { load: async () => nodeCipherKey(key), destroy: async () => {} } });
	const session = createMessengerSession(connectInMemory(backend), platform);
	await session.signIn({ email, password: PASSWORD });
	const { dispatch, getState } = session.getState().store;
	dispatch(conversationOpened(conversationId));
	while (selectConversationStatus(getState(), conversationId) !== 'ready') await delay(100);

	platform.network.set(false);
	const { kind, mime, bytes } = await samplePhoto({ width: 30, height: 40 });
	const file = { size: bytes.length, readPart: async () => bytes };
	dispatch(draftChanged({ conversationId, text: draft }));
	await dispatch(sendMessage({ conversationId, kind: 'text', text: unsent }));
	await dispatch(sendMessage({ conversationId, kind, mediaId: await dispatch(keepMedia(kind, file, mime)) }));
	await delay(SAVED_AFTER_MS);
	session.stop();

	return {
		key: key.toString('base64'),
		settings: Object.fromEntries(platform.settingsStorage.entries),
		cache: Object.fromEntries(platform.cacheStorage.entries),
		media: mapValues(Object.fromEntries(platform.media.sealed), (sealed) => Buffer.from(sealed).toString('base64'))
	};
}

export async function makeSample() {
	const receiver = await startReceiver();
	const { org, ada, ben, directId, roomId, mediaIds, content } = await fullOrganisation(receiver.url, { videoBytes: 0 });
	await ada.call('policy.update', { offlineWipeDays: null });
	const typed = { draft: 'about Friday', unsent: 'written offline' };
	const expected = {
		emails: { ada: ada.email, ben: ben.email },
		directId,
		roomId,
		avatarId: mediaIds.avatar,
		content: { ...typed, ...mapValues(content, (value) => (Buffer.isBuffer(value) ? hash('sha256', value) : value)) },
		history: await readHistory(ben)
	};
	const device = await deviceOf(ben, directId, typed);

	const masterSecret = newMasterSecret();
	process.env[MASTER_SECRET_NAME] = `${masterSecret},${process.env[MASTER_SECRET_NAME]}`;
	await firestore().runTransaction((transaction) => stageRewrap(transaction, org));
	const backup = await text(backUp(org));
	await firestore().recursiveDelete(org.ref);
	return { backup, device, expected: { masterSecret, ...expected } };
}
