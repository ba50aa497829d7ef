import type { Palette } from '@bim/look';
import { palettes } from '@bim/look';
import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';

/** A colour, named by its role. */
export type Tone = keyof Palette;

export const PaletteContext = createContext(palettes.light);

export const usePalette = () => use(PaletteContext);

/** Gives a hook for a style sheet, which is built once per theme. */
export function themedStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(build: (palette: Palette) => Styles) {
	const sheetFor = memoize((palette: Palette) => StyleSheet.create(build(palette)));
	return function useStyles() {
		return sheetFor(usePalette());
	};
}
