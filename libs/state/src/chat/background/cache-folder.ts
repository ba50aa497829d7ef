import { SECOND_MS } from '@bim/domain';
import { compact, noop } from 'es-toolkit';
import { deviceChanged, selectIsForeground } from '../../account/device.slice';
import type { AppState, AppSyncContext, Services } from '../../messenger/types';
import type { ById } from './react-to-each';
import { onEachChange } from './react-to-each';

const SAVE_AFTER_MS = SECOND_MS;

/** One kind of value in the sealed cache, an entry to an id, so that reading or saving one costs the same however many there are. */
export class CacheFolder<Value extends object> {
	/** Values just as they were read, which need no saving. */
	private readonly unchanged = new WeakSet<Value>();

	/** `toKept` gives the part of a value that is worth keeping. */
	constructor(
		private readonly prefix: `${string}/`,
		private readonly toKept: (value: Value) => Value = (value) => value
	) {}

	/** An entry that cannot be read counts as missing, since the server has it too. */
	async read({ cache }: Services, id: string): Promise<Value | undefined> {
		const value = await cache.read<Value>(this.prefix + id).catch(() => undefined);
		if (value) this.unchanged.add(value);
		return value;
	}

	async readMany(services: Services, ids: string[]): Promise<Value[]> {
		return compact(await Promise.all(ids.map((id) => this.read(services, id))));
	}

	async ids({ cache }: Services): Promise<string[]> {
		return (await cache.names(this.prefix)).map((name) => name.slice(this.prefix.length));
	}

	remove({ cache }: Services, id: string): void {
		cache.remove(this.prefix + id).catch(noop);
	}

	/** Saves values a moment after they change in the store, and at once when they leave it or the app leaves the screen. */
	mirror(context: AppSyncContext, select: (state: AppState) => ById<Value>): void {
		const { services, dispatch, onChange, onStop } = context;
		const unsaved = new Map<string, Value>();
		let timer: ReturnType<typeof setTimeout> | undefined;

		const save = (id: string) => {
			const value = unsaved.get(id);
			unsaved.delete(id);
			if (value) services.cache.write(this.prefix + id, this.toKept(value)).catch(() => dispatch(deviceChanged({ storageFailed: true })));
		};
		const saveAll = () => {
			clearTimeout(timer);
			timer = undefined;
			for (const id of unsaved.keys()) save(id);
		};

		onEachChange(context, select, (id, value) => {
			if (!value) return save(id);
			if (this.unchanged.has(value)) return;
			unsaved.set(id, value);
			timer ??= setTimeout(saveAll, SAVE_AFTER_MS);
		});
		onChange(selectIsForeground, saveAll);
		onStop(() => clearTimeout(timer));
	}
}
