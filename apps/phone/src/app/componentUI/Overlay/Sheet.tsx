import { space } from '@bim/look';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { onDismissKey } from '../../platform/dismiss-key';
import { useStyles } from './styles';

const MOTION = { duration: 200 };
const GREATEST_WIDTH = 560;

function Backdrop(props: BottomSheetBackdropProps) {
	const { t } = useTranslation();
	return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel={t('close')} accessibilityHint="" />;
}

// The library's own ground and handle announce themselves as sliders.
const Ground = ({ style }: BottomSheetBackgroundProps) => <View style={[style, useStyles().ground]} />;
const Handle = () => <View style={useStyles().handle} />;

interface Props {
	ref: Ref<BottomSheet>;
	onDismiss: () => void;
	onClosed: () => void;
	children: ReactNode;
}

export function Sheet({ ref, onDismiss, onClosed, children }: Props) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { width, height } = useWindowDimensions();
	const { bottom } = useSafeAreaInsets();

	useEffect(() => onDismissKey(onDismiss), [onDismiss]);

	return (
		<View role="dialog" aria-modal aria-label={t('options')} onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
			<BottomSheet
				ref={ref}
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
				enablePanDownToClose
				maxDynamicContentSize={0.8 * height}
				animationConfigs={MOTION}
				backdropComponent={Backdrop}
				backgroundComponent={Ground}
				handleComponent={Handle}
				onClose={onClosed}
				style={{ marginHorizontal: Math.max(0, (width - GREATEST_WIDTH) / 2) }}
			>
				<BottomSheetScrollView>
					<View style={[styles.sheetContent, { paddingBottom: bottom + space.xl }]}>{children}</View>
				</BottomSheetScrollView>
			</BottomSheet>
		</View>
	);
}
