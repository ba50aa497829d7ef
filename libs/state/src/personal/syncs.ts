import type { AppSync } from '../messenger/types';
import { appLockSync } from './app-lock';
import { moodSync } from './mood-sync';
import { pushSync } from './push-sync';
import { settingsSync } from './settings-sync';

export const PERSONAL_SYNCS: AppSync[] = [appLockSync, settingsSync, pushSync, moodSync];
