import { forwardMessage, openDirectChat, selectReadOnlyReason, useAppStore, useMessage } from '@bim/state';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemberDirectory } from '../../../components/MemberDirectory';
import { Choice, Screen, SearchBox, Text, toast, useOverlay } from '../../../componentUI';
import type { ScreenProps } from '../../../navigation/routes';
import { useShowConversation } from '../../../navigation/useShowConversation';
import { summariseMessage } from '../../conversation/text/summary';
import { ChatList } from '../list/ChatList';
import { useStyles } from './styles';

export function ForwardMessageScreen({ route: { params } }: ScreenProps<'ForwardMessage'>) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const { dispatch, getState } = useAppStore();
	const { confirm } = useOverlay();
	const showConversation = useShowConversation();
	const message = useMessage(params.conversationId, params.messageId);
	const [source, setSource] = useState<'chats' | 'colleagues'>('chats');
	const [query, setQuery] = useState('');

	async function forwardTo(name: string, findConversation: () => string | Promise<string>) {
		if (!message?.body) return toast.error(t('message.missing'));
		if (!(await confirm({ title: t('forward.confirmTitle', { name }), confirmLabel: t('actions.forward') }))) return;
		const conversationId = await findConversation();
		await dispatch(forwardMessage(message, conversationId));
		showConversation(conversationId);
	}

	function pickChat(conversationId: string, name: string) {
		const reason = selectReadOnlyReason(getState(), conversationId);
		if (reason) toast.error(t(`readOnly.${reason}`));
		else forwardTo(name, () => conversationId).catch(toast.failure);
	}

	const sources = [
		{ value: 'chats', label: t('list.title') },
		{ value: 'colleagues', label: t('forward.colleagues') }
	] as const;

	return (
		<Screen aboveKeyboard title={t('forward.title')}>
			<View style={styles.top}>
				<View style={styles.subject}>
					<Text numberOfLines={2}>{summariseMessage(message)}</Text>
				</View>
				<Choice label={t('forward.where')} options={sources} value={source} onChange={setSource} layout="chips" />
			</View>
			{source === 'chats' ? (
				<>
					<SearchBox value={query} onChangeText={setQuery} placeholder={t('list.search')} style={styles.search} />
					<ChatList query={query.trim()} onPick={pickChat} />
				</>
			) : (
				<MemberDirectory
					onPick={({ id, displayName }) => void forwardTo(displayName, () => dispatch(openDirectChat(id))).catch(toast.failure)}
				/>
			)}
		</Screen>
	);
}
