import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** What lies under a screen's content: the tab bar, which covers the home bar, or else the home bar alone. */
export function useBottomClearance() {
	const tabBar = use(BottomTabBarHeightContext) ?? 0;
	const { bottom } = useSafeAreaInsets();
	return { tabBar, homeBar: tabBar ? 0 : bottom };
}
