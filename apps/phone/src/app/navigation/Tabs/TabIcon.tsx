import type { AppState } from '@bim/state';
import { selectRequestedEmail, selectUnreadChatCount, useAppSelector } from '@bim/state';
import { View } from 'react-native';
import type { IconName } from '../../componentUI';
import { Badge, Icon } from '../../componentUI';
import type { TabRoutes } from '../routes';
import { styles } from './styles';

const ICONS = { Chats: 'message-text', Admin: 'shield-account', Settings: 'cog' } satisfies Record<keyof TabRoutes, IconName>;

/** How many things wait for the member behind a tab. */
function selectWaitingCount(state: AppState, name: keyof TabRoutes): number {
	if (name === 'Chats') return selectUnreadChatCount(state);
	return name === 'Settings' && selectRequestedEmail(state) ? 1 : 0;
}

export function TabIcon({ name, focused }: { name: keyof TabRoutes; focused: boolean }) {
	const waitingCount = useAppSelector((state) => selectWaitingCount(state, name));
	return (
		<>
			<Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} size={24} tone={focused ? 'accentText' : 'tabIdle'} />
			<View aria-hidden style={styles.badge}>
				<Badge count={waitingCount} />
			</View>
		</>
	);
}
