import type { TextInputProps } from 'react-native';

/** A phone's field grows by itself, and its Return key breaks the line, so it needs nothing of what a browser's does. */
export const fieldProps = (_text: string, _onKey: (key: string) => boolean): TextInputProps => ({});
