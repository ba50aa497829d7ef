import type { AuditFilter, MemberFilter } from '@bim/state';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

/** A section's route is named by its id. */
export type AdminRoutes = {
	home: undefined;
	dashboard: undefined;
	members: MemberFilter | undefined;
	member: { memberId: string };
	departments: undefined;
	rooms: undefined;
	room: { conversationId: string };
	audit: AuditFilter | undefined;
	integrations: undefined;
	organisation: undefined;
	security: undefined;
	prompt: { promptId: string };
};

export type AdminScreenProps<Name extends keyof AdminRoutes> = NativeStackScreenProps<AdminRoutes, Name>;

export const useAdminNavigation = () => useNavigation<NativeStackNavigationProp<AdminRoutes>>();
