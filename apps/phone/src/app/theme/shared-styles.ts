import type { TextStyle, ViewStyle } from 'react-native';

/** For an input inside a box that shows the focus itself. Browsers ignore the width of their own outline until it has a style. */
export const bareInput = { flex: 1, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 } satisfies TextStyle;

/** Keeps content in a readable column on tablets and in browsers. */
export const column = (maxWidth: number) => ({ width: '100%', maxWidth, alignSelf: 'center' }) satisfies ViewStyle;

/** The column that a screen's header and content share. */
export const screenColumn = column(680);
