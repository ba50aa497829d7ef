import { selectIsAdmin, useAppSelector } from '@bim/state';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AdminNavigator } from '../../screens/admin';
import { ChatsScreen } from '../../screens/chats';
import { SettingsScreen } from '../../screens/settings/Settings';
import { usePalette } from '../../theme';
import { useIsWide } from '../../theme/useIsWide';
import type { TabRoutes } from '../routes';
import { useNotificationTaps } from '../useNotificationTaps';
import { TabIcon } from './TabIcon';
import { BAR_HEIGHT, styles } from './styles';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
	const { t } = useTranslation();
	const palette = usePalette();
	const { bottom } = useSafeAreaInsets();
	const isAdmin = useAppSelector(selectIsAdmin);
	const isWide = useIsWide();
	useNotificationTaps();

	const placement: BottomTabNavigationOptions = isWide
		? { tabBarPosition: 'left', tabBarVariant: 'material', tabBarActiveBackgroundColor: palette.accentTint }
		: { tabBarHideOnKeyboard: true, tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }] };

	const optionsOf = (name: keyof TabRoutes): BottomTabNavigationOptions => ({
		...placement,
		title: t(`tabs.${name}`),
		headerShown: false,
		tabBarAccessibilityLabel: t(`tabs.${name}`),
		tabBarLabelPosition: 'below-icon',
		tabBarActiveTintColor: palette.strong,
		tabBarInactiveTintColor: palette.tabIdle,
		tabBarLabelStyle: styles.label,
		tabBarIcon: ({ focused }) => <TabIcon name={name} focused={focused} />
	});

	return (
		<Tab.Navigator screenOptions={({ route }) => optionsOf(route.name)}>
			<Tab.Screen name="Chats" component={ChatsScreen} />
			{isAdmin && <Tab.Screen name="Admin" component={AdminNavigator} />}
			<Tab.Screen name="Settings" component={SettingsScreen} />
		</Tab.Navigator>
	);
}
