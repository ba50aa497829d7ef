import { DEFAULT_POLICIES } from '@bim/domain';
import { createTestStore } from '@bim/state/testing';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configure, render } from '@testing-library/react-native';
import { toMerged } from 'es-toolkit';
import { Provider } from 'react-redux';
import { AppFrame } from '../app/components/AppFrame';
import { OverlayHost, ToastHost } from '../app/componentUI';
import { SessionContext } from '../app/contexts/session';

// One second, the default, is too short on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

configure({ asyncUtilTimeout: 15_000 });

const Stack = createNativeStackNavigator();

const account = {
	organisation: { id: 'org', name: 'Acme', timeZone: 'UTC', policies: DEFAULT_POLICIES },
	me: { id: 'me', displayName: 'Maya Reyes', email: 'maya@example.test', avatarUrl: null, departmentId: null, role: 'member', status: 'active' }
};

/** A store for Maya, whose member id is `me`. `state` is merged over it, and `services` (such as `call` or `platform`) reach its thunks. */
const signedInStore = ({ state = {}, ...services } = {}) => createTestStore(toMerged({ account }, state), services);

export const renderInFrame = (element, session) =>
	render(
		<SessionContext value={session}>
			<AppFrame>{element}</AppFrame>
		</SessionContext>
	);

/** Draws an element as a screen of the signed-in app. `call` answers its actions, and `navigated` records where it asked to go. */
export async function renderScreen(element, { call = async () => ({}), ...options } = {}) {
	const spies = { call: jest.fn(call), navigated: jest.fn(), session: { signOut: jest.fn(async () => {}) } };
	const store = signedInStore({ ...options, call: spies.call });

	await renderInFrame(
		<Provider store={store}>
			<NavigationContainer onUnhandledAction={({ type, payload }) => spies.navigated(payload?.name ?? type, payload?.params)}>
				<OverlayHost>
					<Stack.Navigator screenOptions={{ headerShown: false }}>
						<Stack.Screen name="Tested">{() => element}</Stack.Screen>
					</Stack.Navigator>
				</OverlayHost>
				<ToastHost />
			</NavigationContainer>
		</Provider>,
		spies.session
	);
	return { store, ...spies };
}
