import type { Conversation } from '@bim/state';
import { selectDepartmentName, selectMyId, useAppSelector, useCall, useMember } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, IconButton, Tag, Text, toast, Touchable, useOverlay } from '../../../componentUI';
import { useAppNavigation } from '../../../navigation/routes';
import { useStyles } from './styles';

interface Props {
	room: Conversation;
	memberId: string;
	mayManage: boolean;
}

export function MemberRow({ room: { id: conversationId, ownerId, memberIds }, memberId, mayManage }: Props) {
	const { t } = useTranslation(['rooms', 'common']);
	const styles = useStyles();
	const call = useCall();
	const navigation = useAppNavigation();
	const { confirm } = useOverlay();
	const member = useMember(memberId);
	const department = useAppSelector((state) => selectDepartmentName(state, member?.departmentId));
	const isMe = useAppSelector(selectMyId) === memberId;
	const name = member?.displayName ?? '';
	const status = member?.status;

	async function remove() {
		const question = { title: t('remove.title', { name }), message: t('remove.message'), confirmLabel: t('common:remove') };
		if (await confirm({ ...question, destructive: true })) await call('room.removeMember', { conversationId, memberId });
	}

	return (
		<View style={[styles.member, memberId === memberIds[0] && styles.firstMember, memberId === memberIds.at(-1) && styles.lastMember]}>
			<Touchable disabled={!member} onPress={() => navigation.navigate('Colleague', { memberId })} style={styles.person}>
				<Avatar name={name} avatarUrl={member?.avatarUrl} size={36} />
				<View style={styles.names}>
					<Text variant="label" numberOfLines={1}>
						{isMe ? t('details.you', { name }) : name}
					</Text>
					<Text variant="caption" numberOfLines={1}>
						{department ?? member?.email}
					</Text>
				</View>
				{(status === 'invited' || status === 'suspended') && <Tag label={t(`details.${status}`)} />}
				{memberId === ownerId && <Tag tone="accentText" label={t('details.owner')} />}
			</Touchable>
			{mayManage && member && !isMe && (
				<IconButton icon="close" tone="muted" label={t('remove.action', { name })} onPress={() => void remove().catch(toast.failure)} />
			)}
		</View>
	);
}
