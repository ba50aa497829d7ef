import { selectHasAppLock, selectIsLocked, useAppSelector } from '@bim/state';
import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { coverAppSwitcher } from '../../platform/device-lock';
import { LockScreen } from './LockScreen';
import { useStyles } from './styles';

/** Above everything, an open dialog included. iOS cannot present a second modal beside one. */
function TopLayer({ children }: { children: ReactNode }) {
	const { t } = useTranslation('settings');
	if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
	return (
		<Modal statusBarTranslucent navigationBarTranslucent aria-label={t('lock.title')} onRequestClose={() => BackHandler.exitApp()}>
			{children}
		</Modal>
	);
}

/** The screens stay mounted behind the lock, so nothing typed is lost. */
export function AppLock({ children }: { children: ReactNode }) {
	const styles = useStyles();
	const hasAppLock = useAppSelector(selectHasAppLock);
	const isLocked = useAppSelector(selectIsLocked);

	useEffect(() => (hasAppLock ? coverAppSwitcher() : undefined), [hasAppLock]);

	return (
		<>
			<View collapsable={false} aria-hidden={isLocked} style={[styles.app, isLocked && styles.concealed]}>
				{children}
			</View>
			{isLocked && (
				<TopLayer>
					<LockScreen />
				</TopLayer>
			)}
		</>
	);
}
