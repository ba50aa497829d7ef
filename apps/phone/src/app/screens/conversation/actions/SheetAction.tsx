import type { IconName } from '../../../componentUI';
import { MenuRow, useOverlay } from '../../../componentUI';

interface Props {
	icon: IconName;
	title: string;
	destructive?: boolean;
	onPress: () => unknown;
}

/** A menu row that closes the sheet it stands in. */
export function SheetAction({ onPress, ...look }: Props) {
	const { closeSheet } = useOverlay();
	function handlePress() {
		closeSheet();
		onPress();
	}
	return <MenuRow {...look} chevron={false} onPress={handlePress} />;
}
