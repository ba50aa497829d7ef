import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../theme/useIsWide';

/** What lies under a screen's content: the tab bar, which covers the home bar, or else the home bar alone. */
export function useBottomClearance() {
	const barHeight = use(BottomTabBarHeightContext) ?? 0;
	// On a wide window the tabs stand at the side.
	const tabBar = useIsWide() ? 0 : barHeight;
	const { bottom } = useSafeAreaInsets();
	return { tabBar, homeBar: tabBar ? 0 : bottom };
}
