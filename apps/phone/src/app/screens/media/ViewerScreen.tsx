import { palettes } from '@bim/look';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Screen } from '../../componentUI';
import { PaletteContext } from '../../theme';

/** Pictures are shown on a dark ground in both themes. */
export function ViewerScreen({ title, children }: { title: string; children: ReactNode }) {
	return (
		<PaletteContext value={palettes.dark}>
			<StatusBar style="light" />
			<Screen backdrop fullWidth title={title}>
				{children}
			</Screen>
		</PaletteContext>
	);
}
