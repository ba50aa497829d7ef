import type { AppSync } from '../messenger/types';
import { moodSync } from './mood-sync';
import { settingsSync } from './settings-sync';

export const PERSONAL_SYNCS: AppSync[] = [settingsSync, moodSync];
