import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { AdminNavigator } from '../screens/admin';
import { SettingsScreen } from '../screens/settings/Settings';
import type { ScreenProps, StackRoutes, TabRoutes } from './routes';

export const TAB_SCREENS: { [Name in keyof TabRoutes]?: ComponentType<BottomTabScreenProps<TabRoutes, Name>> } = {
	Admin: AdminNavigator,
	Settings: SettingsScreen
};

export const STACK_SCREENS: { [Name in Exclude<keyof StackRoutes, 'Tabs'>]?: ComponentType<ScreenProps<Name>> } = {
	// Chats
	// Rooms and media
	// Settings
};
