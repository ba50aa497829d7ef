import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
	Chats: { conversationId?: string; messageId?: string } | undefined;
	Admin: undefined;
	Settings: undefined;
};

/** Every other screen is pushed over the tabs. */
export type StackRoutes = {
	Tabs: NavigatorScreenParams<TabRoutes> | undefined;

	// Chats
	Conversation: { conversationId: string; messageId?: string };
	NewDirectChat: undefined;
	MessageSearch: { conversationId?: string; query?: string };
	PinnedMessages: { conversationId: string };
	ForwardMessage: { conversationId: string; messageId: string };
	Colleague: { memberId: string };

	// Rooms and media
	NewRoom: undefined;
	RoomDetails: { conversationId: string };
	EditRoom: { conversationId: string };
	AddRoomMembers: { conversationId: string };
	Photo: { mediaId: string };
	Video: { mediaId: string };
	Location: { lat: number; lng: number; senderId: string };

	// Settings
	Profile: undefined;
	Notifications: undefined;
	Devices: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();
