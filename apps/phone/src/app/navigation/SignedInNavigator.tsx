import type { Palette } from '@bim/look';
import { palettes } from '@bim/look';
import type { Theme } from '@react-navigation/native';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memoize } from 'es-toolkit';
import type { ComponentType } from 'react';
import { OverlayHost, ToastHost } from '../componentUI';
import { usePalette } from '../theme';
import { STACK_SCREENS } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const navigationThemeOf = memoize((palette: Palette): Theme => ({
	...DefaultTheme,
	dark: palette === palettes.dark,
	colors: {
		primary: palette.accentText,
		background: palette.surface,
		card: palette.raised,
		text: palette.strong,
		border: palette.hairline,
		notification: palette.danger
	}
}));

export function SignedInNavigator() {
	return (
		<NavigationContainer theme={navigationThemeOf(usePalette())} documentTitle={{ enabled: false }}>
			<OverlayHost>
				<Stack.Navigator screenOptions={{ headerShown: false }}>
					<Stack.Screen name="Tabs" component={Tabs} />
					{Object.entries(STACK_SCREENS).map(([name, screen]) => (
						<Stack.Screen key={name} name={name} component={screen as ComponentType} />
					))}
				</Stack.Navigator>
			</OverlayHost>
			<ToastHost />
		</NavigationContainer>
	);
}
