import { useSessionState } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Provider } from 'react-redux';
import { AppLock } from '../components/AppLock';
import { UseWatcher } from '../components/UseWatcher';
import { ErrorState } from '../componentUI';
import { useSession } from '../contexts/session';
import { SignInScreen } from '../screens/signIn';
import { usePalette } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';

export function RootBranch() {
	const { t } = useTranslation();
	const palette = usePalette();
	const session = useSession();
	const state = useSessionState(session);

	switch (state.status) {
		case 'starting':
			return <ActivityIndicator aria-label={t('loading')} size="large" color={palette.accent} style={StyleSheet.absoluteFill} />;
		case 'unreadable':
			return <ErrorState message={t('problem.unreadable')} onRetry={() => void session.start()} />;
		case 'signedOut':
			return <SignInScreen endedByServer={state.endedByServer} />;
		case 'signedIn':
			return (
				<Provider store={state.store}>
					<AppLock>
						<UseWatcher>
							<SignedInNavigator />
						</UseWatcher>
					</AppLock>
				</Provider>
			);
	}
}
