import { selectConversation, selectIsAdmin, selectMyId, useAppSelector, useOpenConversation } from '@bim/state';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, ErrorState, Screen, SkeletonRows, Text } from '../../../componentUI';
import type { ScreenProps } from '../../../navigation/routes';
import { useShowChats } from '../../../navigation/useShowConversation';
import { MemberRow } from './MemberRow';
import { RoomMenu } from './RoomMenu';
import { RoomSummary } from './RoomSummary';
import { useStyles } from './styles';

export function RoomDetailsScreen({ route }: ScreenProps<'RoomDetails'>) {
	const { conversationId } = route.params;
	const { t } = useTranslation('rooms');
	const styles = useStyles();
	const showChats = useShowChats();
	const status = useOpenConversation(conversationId);
	const room = useAppSelector((state) => selectConversation(state, conversationId));
	const mayManage = useAppSelector((state) => selectIsAdmin(state) || selectMyId(state) === room?.ownerId);

	function renderContent() {
		if (status === 'gone') {
			const action = { label: t('details.backToChats'), onPress: showChats };
			return <EmptyState icon="door" title={t('details.goneTitle')} description={t('details.goneDescription')} action={action} />;
		}
		if (!room) return status === 'unreachable' ? <ErrorState message={t('details.unreachable')} /> : <SkeletonRows count={8} />;

		const header = (
			<View style={styles.header}>
				<RoomSummary room={room} />
				<RoomMenu room={room} mayManage={mayManage} />
				<Text role="heading" aria-level={2} variant="label" weight="700" style={styles.membersTitle}>
					{t('memberCount', { count: room.memberIds.length })}
				</Text>
			</View>
		);
		return (
			<FlashList
				data={room.memberIds}
				keyExtractor={(memberId) => memberId}
				renderItem={({ item }) => <MemberRow room={room} memberId={item} mayManage={mayManage} />}
				ListHeaderComponent={header}
				contentContainerStyle={styles.list}
			/>
		);
	}

	return (
		<Screen backdrop title={t('details.title')}>
			{renderContent()}
		</Screen>
	);
}
