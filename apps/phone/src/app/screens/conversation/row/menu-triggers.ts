import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { PressableProps } from 'react-native';

/** The ways to ask for a row's menu on a phone: holding it, or the screen reader's action. */
export const menuTriggers = (label: string, showMenu: () => void): PressableProps => ({
	delayLongPress: 300,
	onLongPress() {
		void impactAsync(ImpactFeedbackStyle.Light);
		showMenu();
	},
	accessibilityActions: [{ name: 'menu', label }],
	onAccessibilityAction: showMenu
});
