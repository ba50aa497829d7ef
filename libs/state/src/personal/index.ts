export * from './app-lock';
export { moodChosen, moodSkipped, selectIsMoodDue } from './mood.slice';
export type { Notifier, PushPermission } from './platform';
export { askPushPermission } from './push-sync';
export { selectPushPermission } from './push.slice';
export { chooseQuietHours } from './settings-sync';
export { appLockChosen, selectRequestedEmail, selectSettings, selectSettingsRefused, settingsChosen } from './settings.slice';
