import type { Call, Connection, Credentials, OrganisationChoice, TextStorage } from '@bim/client';
import { callerOver, enrolDevice, forgetSignIn, requestPasswordReset, UnansweredError, watchSignInLoss } from '@bim/client';
import type { Identity } from '@bim/domain';
import { Refusal, SECOND_MS } from '@bim/domain';
import type { CoreServices } from '../core/services';

export type SessionState<Store> =
	| { status: 'starting' }
	/** The device's storage could not be read, as on a phone that is still locked. Nothing was wiped, and `start` tries again. */
	| { status: 'unreadable' }
	| { status: 'signedOut'; endedByServer: boolean }
	| { status: 'signedIn'; store: Store };

export interface SessionSetup<Store> {
	connection: Connection;
	deviceName: string;
	/** Remembers who is signed in, so that the app opens without asking the network. */
	storage: TextStorage;
	openStore(services: CoreServices): Promise<Store>;
	/** Removes all else that a sign-in left on the device. */
	wipe?(): Promise<void>;
}

const IDENTITY = 'identity';
const SIGN_OUT_TIMEOUT_MS = 4 * SECOND_MS;

/** Signs in and out. Each sign-in gets a store of its own, so nothing of one person's can reach the next. */
export class Session<Store> {
	private state: SessionState<Store> = { status: 'starting' };
	private current?: { identity: Identity; life: AbortController; isLeaving: boolean };
	private readonly listeners = new Set<() => void>();

	constructor(private readonly setup: SessionSetup<Store>) {}

	readonly getState = () => this.state;

	readonly subscribe = (listener: () => void) => {
		this.listeners.add(listener);
		return () => void this.listeners.delete(listener);
	};

	async start(): Promise<void> {
		try {
			const remembered = await this.setup.storage.getItem(IDENTITY);
			if (remembered) await this.open(JSON.parse(remembered) as Identity);
			else this.publish({ status: 'signedOut', endedByServer: false });
		} catch {
			this.stop();
			this.publish({ status: 'unreadable' });
		}
	}

	/** Gives the organisations to pick from when the address belongs to several; call again with one's id. */
	async signIn(credentials: Credentials, orgId?: string): Promise<OrganisationChoice[] | undefined> {
		// A sign-out that was cut short may have left the last person's data behind.
		await this.setup.wipe?.();
		const enrolled = await enrolDevice(this.setup.connection, credentials, this.setup.deviceName, orgId);
		if (Array.isArray(enrolled)) return enrolled;

		await this.setup.storage.setItem(IDENTITY, JSON.stringify(enrolled));
		await this.open(enrolled);
		return undefined;
	}

	requestPasswordReset(email: string): Promise<void> {
		return requestPasswordReset(this.setup.connection, email);
	}

	/** Works offline too: the device then stays on the member's list, but its token is gone. */
	async signOut(): Promise<void> {
		if (!this.current) return;
		this.current.isLeaving = true;
		const { deviceId } = this.current.identity;
		await Promise.allSettled([callerOver(this.setup.connection)('device.revoke', { deviceId }, { timeout: SIGN_OUT_TIMEOUT_MS })]);
		await this.end();
	}

	/** Stops all work and keeps what is stored, as closing the app does. */
	stop(): void {
		this.current?.life.abort();
		this.current = undefined;
	}

	private async open(identity: Identity): Promise<void> {
		const { connection } = this.setup;
		const life = new AbortController();
		const { signal } = life;
		this.current = { identity, life, isLeaving: false };

		const endSignIn = () => void (signal.aborted || this.end());
		const call: Call = async (action, input, options) => {
			if (signal.aborted) throw new UnansweredError();
			return callerOver(connection)(action, input, options).catch((error: unknown) => {
				if (error instanceof Refusal && error.reason === 'notActive') endSignIn();
				throw error;
			});
		};

		const store = await this.setup.openStore({ connection, identity, signal, call, endSignIn });
		if (signal.aborted) return;
		signal.addEventListener('abort', watchSignInLoss(connection, endSignIn));
		this.publish({ status: 'signedIn', store });
	}

	private async end(): Promise<void> {
		if (!this.current) return;
		const endedByServer = !this.current.isLeaving;
		this.stop();
		this.publish({ status: 'starting' });
		await Promise.allSettled([this.setup.storage.removeItem(IDENTITY), forgetSignIn(this.setup.connection), this.setup.wipe?.()]);
		this.publish({ status: 'signedOut', endedByServer });
	}

	private publish(state: SessionState<Store>): void {
		this.state = state;
		for (const listener of this.listeners) listener();
	}
}
