import type BottomSheet from '@gorhom/bottom-sheet';
import { invariant } from 'es-toolkit';
import type { ReactNode } from 'react';
import { createContext, use, useMemo, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { Question } from './Confirmation';
import { Confirmation } from './Confirmation';
import { Sheet } from './Sheet';
import { useStyles } from './styles';

interface Overlay {
	/** Replaces any sheet that is open. */
	openSheet: (content: ReactNode) => void;
	closeSheet: () => void;
	confirm: (question: Question) => Promise<boolean>;
}

const OverlayContext = createContext<Overlay | null>(null);

export function useOverlay(): Overlay {
	const overlay = use(OverlayContext);
	invariant(overlay, 'useOverlay needs an OverlayHost above it.');
	return overlay;
}

/** Holds the one sheet and the one confirmation that can be open. */
export function OverlayHost({ children }: { children: ReactNode }) {
	const styles = useStyles();
	const sheetRef = useRef<BottomSheet>(null);
	const [sheet, setSheet] = useState<{ serial: number; content: ReactNode }>();
	const [asked, setAsked] = useState<{ question: Question; resolve: (agrees: boolean) => void }>();

	const overlay = useMemo<Overlay>(
		() => ({
			openSheet(content) {
				Keyboard.dismiss();
				setSheet((last) => ({ serial: (last?.serial ?? 0) + 1, content }));
			},
			closeSheet: () => sheetRef.current?.forceClose(),
			confirm: (question) => new Promise((resolve) => setAsked({ question, resolve }))
		}),
		[]
	);

	const dropSheet = () => setSheet((open) => (open === sheet ? undefined : open));
	function answer(agrees: boolean) {
		setAsked(undefined);
		asked?.resolve(agrees);
	}

	return (
		<OverlayContext value={overlay}>
			<View collapsable={false} importantForAccessibility={sheet ? 'no-hide-descendants' : 'auto'} style={styles.app}>
				{children}
			</View>
			{sheet && (
				<Sheet key={sheet.serial} ref={sheetRef} onDismiss={overlay.closeSheet} onClosed={dropSheet}>
					{sheet.content}
				</Sheet>
			)}
			{asked && <Confirmation {...asked.question} onAnswer={answer} />}
		</OverlayContext>
	);
}
