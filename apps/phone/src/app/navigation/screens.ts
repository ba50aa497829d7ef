import type { ComponentType } from 'react';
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
import { DevicesScreen } from '../screens/settings/Devices';
import { NotificationsScreen } from '../screens/settings/Notifications';
import { ProfileScreen } from '../screens/settings/Profile';
import type { ScreenProps, StackRoutes } from './routes';

export const STACK_SCREENS: { [Name in Exclude<keyof StackRoutes, 'Tabs'>]: ComponentType<ScreenProps<Name>> } = {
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
	Location: LocationScreen,
	// Settings
	Profile: ProfileScreen,
	Notifications: NotificationsScreen,
	Devices: DevicesScreen
};
