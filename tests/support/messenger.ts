import { connectInMemory, disconnect, reconnect } from '@bim/client';
import {
	conversationOpened,
	createMessengerSession,
	loadOlderMessages,
	selectConversationStatus,
	selectHasOlderMessages,
	selectMessage,
	selectMessageIds
} from '@bim/state';
import { onLog } from 'firebase/app';
import { disableNetwork, getFirestore } from 'firebase/firestore';
import { setMaxListeners } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { backend } from './backend';
import { openFlakyLine } from './flaky-line';
import { PASSWORD } from './mail';
import { nodePlatform } from './node-platform';

// Each sync listens for the end of the sign-in, which is more than Node expects of one signal.
setMaxListeners(50);

const running = new Set();

// Under load the emulator now and then garbles a gRPC stream, which only Node uses, and the SDK would then wait a minute.
onLog(({ message }) => {
	if (!message.includes('Using maximum backoff delay')) return;
	for (const { platform, store } of running)
		if (platform.network.get()) store?.dispatch((_dispatch, _getState, link) => reconnect(link).catch(() => {}));
});

/** The phone app without its screens: the real session, store and syncs on a device of their own. */
class Messenger {
	constructor(platform, line) {
		this.platform = platform;
		this.line = line;
		this.connection = connectInMemory({ ...backend, emulators: { ...backend.emulators, functions: line.port } });
		this.session = createMessengerSession(this.connection, platform);
	}

	get store() {
		return this.session.getState().store;
	}

	dispatch(action) {
		return this.store.dispatch(action);
	}

	select(selector, ...args) {
		return selector(this.store.getState(), ...args);
	}

	/** `await phone.sees(selectUnreadCount, id).toBe(1)` */
	sees(selector, ...args) {
		return expect.poll(() => this.select(selector, ...args), { interval: 20 });
	}

	async open(conversationId) {
		this.dispatch(conversationOpened(conversationId));
		await this.sees(selectConversationStatus, conversationId).toBe('ready');
	}

	async scrollToStart(conversationId) {
		while (this.select(selectHasOlderMessages, conversationId)) await this.dispatch(loadOlderMessages(conversationId));
	}

	/** Tries again, as a person would, when a reconnection cuts a fetch short. */
	persistently(act) {
		return vi.waitFor(act, { timeout: 30_000 });
	}

	async goOffline() {
		await disableNetwork(getFirestore(this.connection.app));
		this.platform.network.set(false);
		await this.sees((state) => state.device.reachesServer).toBe(false);
	}

	goOnline() {
		this.platform.network.set(true);
	}

	/** Kills the app without warning, and starts it again. */
	async crashAndRestart() {
		this.session.stop();
		await this.session.start();
		if (!this.platform.network.get()) await this.goOffline();
	}

	/** Leaves the app, lets the system end it, and starts it again. */
	async restart() {
		this.platform.foreground.set(false);
		await setImmediate();
		this.session.stop();
		this.platform.foreground.set(true);
		await this.crashAndRestart();
	}

	close() {
		running.delete(this);
		this.session.stop();
		this.line.close();
		return (this.closed ??= disconnect(this.connection));
	}
}

/** Signs a person in on a new phone, which is closed when the test ends. */
export async function openMessenger({ email }, platformOverrides = {}) {
	const platform = nodePlatform(platformOverrides);
	const messenger = new Messenger(platform, await openFlakyLine(platform.network.get));
	running.add(messenger);
	onTestFinished(() => messenger.close());
	await messenger.session.signIn({ email, password: PASSWORD });
	return messenger;
}

/** The rows of an open conversation, from the top of the screen down. */
export const selectRows = (state, conversationId) =>
	selectMessageIds(state, conversationId)
		.map((id) => selectMessage(state, conversationId, id))
		.reverse();

export const selectTexts = (state, conversationId) => selectRows(state, conversationId).map(({ body }) => body?.text ?? null);
