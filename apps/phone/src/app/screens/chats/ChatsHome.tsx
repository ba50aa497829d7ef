import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoodCheckIn } from '../../components/MoodCheckIn';
import { RestWhileCovered } from '../../components/RestWhileCovered';
import { EmptyState, Icon, MenuGroup, SearchBox, Text, Touchable, useOverlay } from '../../componentUI';
import { useAppNavigation } from '../../navigation/routes';
import { useShowChats, useShowConversation } from '../../navigation/useShowConversation';
import { ChatSheet } from '../conversation/actions/ChatSheet';
import { SheetAction } from '../conversation/actions/SheetAction';
import { ChatList } from './list/ChatList';
import { useStyles } from './styles';

function NewChatSheet() {
	const { t } = useTranslation('chat');
	const navigation = useAppNavigation();
	return (
		<MenuGroup>
			<SheetAction icon="account" title={t('list.newDirect')} onPress={() => navigation.navigate('NewDirectChat')} />
			<SheetAction icon="account-multiple" title={t('list.newRoom')} onPress={() => navigation.navigate('NewRoom')} />
		</MenuGroup>
	);
}

function SearchInsideMessages({ query }: { query: string }) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const navigation = useAppNavigation();
	return (
		<Touchable feedback="fill" onPress={() => navigation.navigate('MessageSearch', { query })} style={styles.searchInside}>
			<View style={styles.searchInsideIcon}>
				<Icon name="text-search" tone="accentText" />
			</View>
			<Text variant="label" tone="accentText" numberOfLines={1} style={styles.fill}>
				{t('list.searchMessages', { query })}
			</Text>
		</Touchable>
	);
}

/** `openId` is the conversation that stands beside the list on a wide window. */
export function ChatsHome({ openId }: { openId?: string }) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const navigation = useAppNavigation();
	const showChats = useShowChats();
	const showConversation = useShowConversation();
	const { openSheet } = useOverlay();
	const [query, setQuery] = useState('');
	const words = query.trim();

	const open = useCallback((id: string) => showConversation(id), [showConversation]);
	const showOptions = useCallback(
		(id: string) => openSheet(<ChatSheet conversationId={id} onMarkUnread={id === openId ? showChats : undefined} />),
		[openSheet, openId, showChats]
	);

	return (
		<View style={styles.fill}>
			<SearchBox value={query} onChangeText={setQuery} placeholder={t('list.search')} style={styles.search} />
			<RestWhileCovered>
				<ChatList
					query={words}
					openId={openId}
					onPick={open}
					onOptions={showOptions}
					header={words ? <SearchInsideMessages query={words} /> : <MoodCheckIn />}
					whenEmpty={
						<EmptyState
							icon="chat-plus-outline"
							title={t('list.emptyTitle')}
							description={t('list.emptyDescription')}
							action={{ label: t('list.start'), onPress: () => navigation.navigate('NewDirectChat') }}
						/>
					}
				/>
			</RestWhileCovered>
			<Touchable aria-label={t('list.new')} onPress={() => openSheet(<NewChatSheet />)} style={styles.newChat}>
				<Icon name="plus" size={28} tone="onAccent" />
			</Touchable>
		</View>
	);
}
