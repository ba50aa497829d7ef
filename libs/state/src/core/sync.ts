import type { Store, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { CoreState } from './reducers';
import type { CoreServices } from './services';

export interface SyncContext<State, Services> {
	services: Services;
	dispatch: ThunkDispatch<State, Services, UnknownAction>;
	getState: () => State;
	/** Runs `effect` now and whenever the selected value changes. A function that it returns is run before the next time, and at the end. */
	onChange: <Value>(select: (state: State) => Value, effect: (value: Value) => (() => void) | void) => void;
	onStop: (cleanUp: () => void) => void;
}

/** Background work that lasts as long as a sign-in: listeners, timers, queues. */
export type Sync<State, Services> = (context: SyncContext<State, Services>) => void;
export type CoreSync = Sync<CoreState, CoreServices>;

export type StoreWith<State, Services> = Store<State> & { dispatch: ThunkDispatch<State, Services, UnknownAction> };

export function startSync<State, Services extends CoreServices>(store: StoreWith<State, Services>, sync: Sync<State, Services>): void {
	const services = store.dispatch((_dispatch, _getState, extra) => extra);
	if (services.signal.aborted) return;
	const getState = () => store.getState();
	const cleanUps: (() => void)[] = [];
	const onStop = (cleanUp: () => void) => void (services.signal.aborted ? cleanUp() : cleanUps.push(cleanUp));
	services.signal.addEventListener('abort', () => cleanUps.forEach((cleanUp) => cleanUp()));

	const onChange: SyncContext<State, Services>['onChange'] = (select, effect) => {
		let last: { value: ReturnType<typeof select> } | undefined;
		let undo: (() => void) | void;
		let isRunning = false;
		// An effect may dispatch, and so change the value again before it has returned its undo.
		const catchUp = () => {
			if (isRunning) return;
			isRunning = true;
			try {
				for (let value = select(getState()); !last || !Object.is(value, last.value); value = select(getState())) {
					last = { value };
					undo?.();
					undo = effect(value);
				}
			} finally {
				isRunning = false;
			}
		};
		onStop(store.subscribe(catchUp));
		onStop(() => undo?.());
		catchUp();
	};

	sync({ services, dispatch: store.dispatch, getState, onChange, onStop });
}
