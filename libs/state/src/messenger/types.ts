import type { StateFromReducersMapObject, ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { CoreServices } from '../core/services';
import type { StoreWith, Sync, SyncContext } from '../core/sync';
import type { SealedStorage } from '../storage/sealed-storage';
import type { Platform } from './platform';
import type { messengerReducers } from './reducers';

export interface Services extends CoreServices {
	platform: Platform;
	settings: SealedStorage;
	cache: SealedStorage;
}

export type AppState = StateFromReducersMapObject<ReturnType<typeof messengerReducers>>;
export type AppStore = StoreWith<AppState, Services>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, Services, UnknownAction>;
export type AppSync = Sync<AppState, Services>;
export type AppSyncContext = SyncContext<AppState, Services>;
