import { palettes } from '@bim/look';
import { i18n } from '@bim/text';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PaletteContext } from '../../theme';
import { ErrorBoundary } from './ErrorBoundary';

/** What every screen stands on, signed in or not: text, theme, gestures, safe areas and the keyboard. */
export function AppFrame({ children }: { children: ReactNode }) {
	const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
	return (
		<I18nextProvider i18n={i18n}>
			<PaletteContext value={palette}>
				<GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.surface }}>
					<SafeAreaProvider initialMetrics={initialWindowMetrics}>
						<KeyboardProvider>
							<StatusBar style="auto" />
							<ErrorBoundary>{children}</ErrorBoundary>
						</KeyboardProvider>
					</SafeAreaProvider>
				</GestureHandlerRootView>
			</PaletteContext>
		</I18nextProvider>
	);
}
