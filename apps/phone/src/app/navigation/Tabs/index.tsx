import { selectIsAdmin, useAppSelector } from '@bim/state';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../../componentUI';
import { Icon } from '../../componentUI';
import { usePalette } from '../../theme';
import type { TabRoutes } from '../routes';
import { TAB_SCREENS } from '../screens';
import { BAR_HEIGHT, styles } from './styles';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Chats: 'message-text', Admin: 'shield-account', Settings: 'cog' } satisfies Record<keyof TabRoutes, IconName>;

export function Tabs() {
	const { t } = useTranslation();
	const palette = usePalette();
	const { bottom } = useSafeAreaInsets();
	const isAdmin = useAppSelector(selectIsAdmin);

	const optionsOf = (name: keyof TabRoutes): BottomTabNavigationOptions => ({
		title: t(`tabs.${name}`),
		headerShown: false,
		tabBarAccessibilityLabel: t(`tabs.${name}`),
		tabBarHideOnKeyboard: true,
		tabBarLabelPosition: 'below-icon',
		tabBarActiveTintColor: palette.strong,
		tabBarInactiveTintColor: palette.tabIdle,
		tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
		tabBarLabelStyle: styles.label,
		tabBarIcon: ({ focused }) => (
			<Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} size={24} tone={focused ? 'accentText' : 'tabIdle'} />
		)
	});

	return (
		<Tab.Navigator screenOptions={({ route }) => optionsOf(route.name)}>
			{TAB_SCREENS.Chats && <Tab.Screen name="Chats" component={TAB_SCREENS.Chats} />}
			{isAdmin && TAB_SCREENS.Admin && <Tab.Screen name="Admin" component={TAB_SCREENS.Admin} />}
			{TAB_SCREENS.Settings && <Tab.Screen name="Settings" component={TAB_SCREENS.Settings} />}
		</Tab.Navigator>
	);
}
