import { selectUnreadChatCount, useAppSelector } from '@bim/state';
import { View } from 'react-native';
import type { IconName } from '../../componentUI';
import { Badge, Icon } from '../../componentUI';
import type { TabRoutes } from '../routes';
import { styles } from './styles';

const ICONS = { Chats: 'message-text', Admin: 'shield-account', Settings: 'cog' } satisfies Record<keyof TabRoutes, IconName>;

function UnreadChats() {
	return (
		<View aria-hidden style={styles.badge}>
			<Badge count={useAppSelector(selectUnreadChatCount)} />
		</View>
	);
}

export function TabIcon({ name, focused }: { name: keyof TabRoutes; focused: boolean }) {
	return (
		<>
			<Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} size={24} tone={focused ? 'accentText' : 'tabIdle'} />
			{name === 'Chats' && <UnreadChats />}
		</>
	);
}
