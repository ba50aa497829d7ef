import { appUnlocked, selectAwaitsUnlock, selectUnsentCount, useAppDispatch, useAppSelector } from '@bim/state';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Button, EmptyState, Text } from '../../componentUI';
import { useSession } from '../../contexts/session';
import { hasDeviceLock, passesDeviceLock } from '../../platform/device-lock';
import { PasswordUnlock } from './PasswordUnlock';
import { useStyles } from './styles';

export function LockScreen() {
	const { t } = useTranslation(['settings', 'common']);
	const styles = useStyles();
	const dispatch = useAppDispatch();
	const session = useSession();
	const awaitsUnlock = useAppSelector(selectAwaitsUnlock);
	const unsentCount = useAppSelector(selectUnsentCount);
	const [method, setMethod] = useState<'device' | 'password'>();

	const askDevice = useCallback(() => void passesDeviceLock(t('lock.prompt')).then((passes) => passes && dispatch(appUnlocked())), [dispatch, t]);

	useEffect(() => {
		if (!awaitsUnlock) return;
		Keyboard.dismiss();
		void hasDeviceLock().then((has) => setMethod(has ? 'device' : 'password'));
	}, [awaitsUnlock]);

	// Once only: Android's passcode prompt sends the app to the background, so asking on each return could never be cancelled.
	useEffect(() => void (method === 'device' && askDevice()), [method, askDevice]);

	return (
		<KeyboardAvoidingView behavior="padding" style={styles.screen}>
			<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
				<EmptyState
					icon="lock-outline"
					title={t('lock.locked')}
					action={method === 'device' ? { label: t('lock.unlock'), onPress: askDevice } : undefined}
				>
					{method === 'password' && <PasswordUnlock />}
					<Button kind="plain" label={unsentCount ? t('signOut.confirm') : t('common:signOut')} onPress={() => void session.signOut()} />
					{unsentCount > 0 && (
						<Text variant="caption" centered>
							{t('signOut.unsent', { count: unsentCount })}
						</Text>
					)}
				</EmptyState>
			</ScrollView>
		</KeyboardAvoidingView>
	);
}
