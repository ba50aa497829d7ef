import { AdminDeskProvider, selectIsOffline, useAppSelector, useReread } from '@bim/state';
import { useFocusEffect } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { SkeletonRows, toast } from '../../componentUI';
import { AuditScreen } from './Audit';
import { DashboardScreen } from './Dashboard';
import { DepartmentsScreen } from './Departments';
import { HomeScreen } from './Home';
import { IntegrationsScreen } from './Integrations';
import { MemberScreen } from './Member';
import { MembersScreen } from './Members';
import { OrganisationScreen } from './Organisation';
import { PromptLayout } from './prompts/PromptLayout';
import { PromptScreen } from './prompts/PromptScreen';
import { RoomScreen } from './Room';
import { RoomsScreen } from './Rooms';
import type { AdminRoutes } from './routes';
import { SecurityScreen } from './Security';

const Stack = createNativeStackNavigator<AdminRoutes>();

export function AdminNavigator() {
	const reread = useReread();
	const isOffline = useAppSelector(selectIsOffline);
	// The tab stays mounted while the admin chats, and while the connection is away.
	useFocusEffect(useCallback(() => void (isOffline || reread()), [isOffline, reread]));

	return (
		<AdminDeskProvider notices={toast} fallback={<SkeletonRows />}>
			<Stack.Navigator screenOptions={{ headerShown: false }} layout={(navigator) => <PromptLayout {...navigator} />}>
				<Stack.Screen name="home" component={HomeScreen} />
				<Stack.Screen name="dashboard" component={DashboardScreen} />
				<Stack.Screen name="members" component={MembersScreen} />
				<Stack.Screen name="member" component={MemberScreen} />
				<Stack.Screen name="departments" component={DepartmentsScreen} />
				<Stack.Screen name="rooms" component={RoomsScreen} />
				<Stack.Screen name="room" component={RoomScreen} />
				<Stack.Screen name="audit" component={AuditScreen} />
				<Stack.Screen name="integrations" component={IntegrationsScreen} />
				<Stack.Screen name="organisation" component={OrganisationScreen} />
				<Stack.Screen name="security" component={SecurityScreen} />
				<Stack.Screen name="prompt" component={PromptScreen} />
			</Stack.Navigator>
		</AdminDeskProvider>
	);
}
