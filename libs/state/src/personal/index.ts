export { appLockChosen, selectRequestedEmail, selectSettings, selectSettingsRefused, settingsChosen } from './settings.slice';
