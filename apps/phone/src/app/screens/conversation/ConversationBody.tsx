import type { Message } from '@bim/state';
import { selectMyId, selectReadOnlyReason, useAppSelector, useOpenConversation } from '@bim/state';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyState, SkeletonRows, useOverlay } from '../../componentUI';
import type { StackRoutes } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/routes';
import { useShowChats } from '../../navigation/useShowConversation';
import { useIsWide } from '../../theme/useIsWide';
import { useMessageActions } from './actions/message-actions';
import { MessageSheet } from './actions/MessageSheet';
import { ReadOnlyNote } from './composer/Banners';
import type { ComposerHandle } from './composer/Composer';
import { Composer } from './composer/Composer';
import { TypingLine } from './composer/TypingLine';
import type { ConversationScope } from './conversation-scope';
import { ConversationScopeContext } from './conversation-scope';
import type { MessageListHandle } from './list/MessageList';
import { MessageList } from './list/MessageList';
import { PinnedBar } from './pins/PinnedBar';
import { useStyles } from './styles';

/** Each new object that names a message is a request to jump there. */
type Place = StackRoutes['Conversation'];

function LoadedConversation({ place }: { place: Place }) {
	const { conversationId } = place;
	const styles = useStyles();
	const navigation = useAppNavigation();
	const isWide = useIsWide();
	const { openSheet } = useOverlay();
	const messageActions = useMessageActions();
	const list = useRef<MessageListHandle>(null);
	const composer = useRef<ComposerHandle>(null);
	const myId = useAppSelector(selectMyId);
	const readOnlyReason = useAppSelector((state) => selectReadOnlyReason(state, conversationId));

	useEffect(() => {
		if (place.messageId) list.current?.jumpTo(place.messageId);
	}, [place]);

	const scope = useMemo((): ConversationScope => {
		const shared = {
			...messageActions,
			conversationId,
			myId,
			canWrite: !readOnlyReason,
			reply: (message: Message) => composer.current?.replyTo(message),
			edit: (message: Message) => composer.current?.edit(message),
			forward: ({ id }: Message) => navigation.navigate('ForwardMessage', { conversationId, messageId: id }),
			showCard: (memberId: string) => navigation.navigate('Colleague', { memberId }),
			jumpTo: (messageId: string) => list.current?.jumpTo(messageId)
		};
		return { ...shared, showMenu: (message) => openSheet(<MessageSheet message={message} scope={shared} />) };
	}, [messageActions, conversationId, myId, readOnlyReason, navigation, openSheet]);

	return (
		<ConversationScopeContext value={scope}>
			<PinnedBar conversationId={conversationId} />
			<KeyboardAvoidingView behavior="padding" automaticOffset style={styles.body}>
				<MessageList ref={list} conversationId={conversationId} />
				{readOnlyReason ? (
					<ReadOnlyNote reason={readOnlyReason} />
				) : (
					<>
						<TypingLine conversationId={conversationId} />
						<Composer ref={composer} conversationId={conversationId} autoFocus={isWide && Platform.OS === 'web'} />
					</>
				)}
			</KeyboardAvoidingView>
		</ConversationScopeContext>
	);
}

/** All of a conversation below its header, for direct chats and rooms alike. Give it a key per conversation. */
export function ConversationBody({ place }: { place: Place }) {
	const { t } = useTranslation('chat');
	const showChats = useShowChats();

	switch (useOpenConversation(place.conversationId)) {
		case 'loading':
			return <SkeletonRows count={8} />;
		case 'unreachable':
			return (
				<EmptyState
					icon="cloud-off-outline"
					title={t('conversation.unreachableTitle')}
					description={t('conversation.unreachableDescription')}
				/>
			);
		case 'gone':
			return (
				<EmptyState
					icon="message-off-outline"
					title={t('conversation.goneTitle')}
					description={t('conversation.goneDescription')}
					action={{ label: t('conversation.backToChats'), onPress: showChats }}
				/>
			);
		case 'ready':
			return <LoadedConversation place={place} />;
	}
}
