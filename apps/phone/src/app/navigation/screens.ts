import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { AdminNavigator } from '../screens/admin';
import { ChatsScreen } from '../screens/chats';
import { ColleagueScreen } from '../screens/chats/colleague';
import { ForwardMessageScreen } from '../screens/chats/forward';
import { NewDirectChatScreen } from '../screens/chats/NewDirectChatScreen';
import { ConversationScreen } from '../screens/conversation';
import { PinnedMessagesScreen } from '../screens/conversation/pins/PinnedMessagesScreen';
import { MessageSearchScreen } from '../screens/conversation/search/MessageSearchScreen';
import { LocationScreen } from '../screens/location';
import { PhotoScreen } from '../screens/media/PhotoScreen';
import { VideoScreen } from '../screens/media/VideoScreen';
import { AddRoomMembersScreen } from '../screens/rooms/AddRoomMembers';
import { EditRoomScreen } from '../screens/rooms/EditRoom';
import { NewRoomScreen } from '../screens/rooms/NewRoom';
import { RoomDetailsScreen } from '../screens/rooms/RoomDetails';
import { SettingsScreen } from '../screens/settings/Settings';
import type { ScreenProps, StackRoutes, TabRoutes } from './routes';

export const TAB_SCREENS: { [Name in keyof TabRoutes]?: ComponentType<BottomTabScreenProps<TabRoutes, Name>> } = {
	Admin: AdminNavigator,
	Chats: ChatsScreen,
	Settings: SettingsScreen
};

export const STACK_SCREENS: { [Name in Exclude<keyof StackRoutes, 'Tabs'>]?: ComponentType<ScreenProps<Name>> } = {
	// Chats
	Conversation: ConversationScreen,
	NewDirectChat: NewDirectChatScreen,
	MessageSearch: MessageSearchScreen,
	PinnedMessages: PinnedMessagesScreen,
	ForwardMessage: ForwardMessageScreen,
	Colleague: ColleagueScreen,
	// Rooms and media
	NewRoom: NewRoomScreen,
	RoomDetails: RoomDetailsScreen,
	EditRoom: EditRoomScreen,
	AddRoomMembers: AddRoomMembersScreen,
	Photo: PhotoScreen,
	Video: VideoScreen,
	Location: LocationScreen
	// Settings
};
