import { connect } from '@bim/client';
import { createMessengerSession, SealedStorage } from '@bim/state';
import { platform } from '../platform';
import { backendConfig } from './backend';

// Firebase's refresh token is worth as much as the history, so it is sealed like it.
const signInStorage = new SealedStorage(platform.settingsStorage, platform.deviceKey.load).asTextStorage();

export const session = createMessengerSession(connect(backendConfig, signInStorage), platform);
