import type { Sealed } from '@bim/domain';
import { forbidden, LIMITS } from '@bim/domain';
import type { Binding, ImportKey, KeySet } from '@bim/sealing';
import { base64, MissingKeyError, openJson, UnverifiedError } from '@bim/sealing';
import DataLoader from 'dataloader';
import type { AppThunk } from '../../messenger/types';
import { perSignIn } from '../background/per-sign-in';

async function importKeySet(importKey: ImportKey, exported: Record<string, string>): Promise<KeySet> {
	const imports = Object.entries(exported).map(async ([version, key]) => [Number(version), await importKey(base64.decode(key))] as const);
	const versions = new Map(await Promise.all(imports));
	return { current: Math.max(...versions.keys()), at: (version) => versions.get(version) };
}

/** Keys stay in memory: the cache is sealed under the device's own key, so reading it offline needs none of them. */
export const keyLoaderOf = perSignIn(
	({ call, platform }) =>
		new DataLoader<string, KeySet>(
			async (ids) => {
				const { keys } = await call('conversation.keys', { conversationIds: [...ids] });
				return Promise.all(ids.map(async (id) => (keys[id] ? importKeySet(platform.importKey, keys[id]) : forbidden())));
			},
			{ maxBatchSize: LIMITS.keysPerCall }
		)
);

/** So that a page of values under a new version asks for it once. */
const outdated = new WeakSet<KeySet>();

/** Opens a value sealed under a conversation's key. Rejects with an `UnverifiedError` when no key of that conversation opens it. */
export function openSealed<Value>(conversationId: string, binding: Binding, sealed: Sealed): AppThunk<Promise<Value>> {
	return async (_dispatch, _getState, services) => {
		const loader = keyLoaderOf(services);
		let keys = await loader.load(conversationId);
		if (sealed.keyVersion > keys.current) {
			if (!outdated.has(keys)) loader.clear(conversationId);
			outdated.add(keys);
			keys = await loader.load(conversationId);
		}
		return openJson<Value>(keys, binding, sealed).catch((error: unknown) => {
			throw error instanceof MissingKeyError ? new UnverifiedError() : error;
		});
	};
}
