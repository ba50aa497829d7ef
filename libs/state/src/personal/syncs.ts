import type { AppSync } from '../messenger/types';
import { settingsSync } from './settings-sync';

export const PERSONAL_SYNCS: AppSync[] = [settingsSync];
