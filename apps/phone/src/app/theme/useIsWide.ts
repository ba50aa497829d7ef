import { useWindowDimensions } from 'react-native';

const SIDE_BY_SIDE = { width: 740, height: 480 };

/** Whether the tabs, Chats and a conversation fit side by side. A phone on its side is wide enough, but too low. */
export function useIsWide(): boolean {
	const { width, height } = useWindowDimensions();
	return width >= SIDE_BY_SIDE.width && height >= SIDE_BY_SIDE.height;
}
