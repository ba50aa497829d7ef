import type { Member } from '@bim/state';
import { selectDepartmentName, selectIsOffline, selectMyId, useAppSelector, useMember, usePresence } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, ErrorState, FormScreen, IconButton, MenuGroup, MenuRow, SkeletonRows, Tag, Text } from '../../../componentUI';
import type { ScreenProps } from '../../../navigation/routes';
import { copyText } from '../../conversation/actions/message-actions';
import { standingOf } from '../../conversation/people/standing';
import { useToday } from '../../conversation/text/useToday';
import { useOpenDirectChat } from '../useOpenDirectChat';
import { useStyles } from './styles';

function Card({ member }: { member: Member }) {
	const { id, displayName, avatarUrl, email, role, status } = member;
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const today = useToday();
	const { open, isOpening } = useOpenDirectChat();
	const isMe = useAppSelector(selectMyId) === id;
	const department = useAppSelector((state) => selectDepartmentName(state, member.departmentId));
	const isPerson = role !== 'bot';
	const presence = usePresence(isPerson && status === 'active' ? id : null);
	const standing = standingOf(member, presence, today);

	return (
		<>
			<View style={styles.card}>
				<View style={styles.band} />
				<View style={styles.ring}>
					<Avatar name={displayName} avatarUrl={avatarUrl} kind={isPerson ? 'person' : 'bot'} online={presence?.isOnline} size={80} />
				</View>
				<View style={styles.nameLine}>
					<Text role="heading" aria-level={2} variant="hero" style={styles.name}>
						{displayName}
					</Text>
					{role === 'admin' && <Tag label={t('people.admin')} tone="accentText" />}
				</View>
				{!!standing && <Text tone={presence?.isOnline ? 'successText' : 'muted'}>{standing}</Text>}
			</View>
			{isPerson && status !== 'removed' && (
				<MenuGroup>
					<MenuRow icon="domain" title={department ?? t('directory.noDepartment')} description={t('card.department')} />
					<MenuRow
						icon="email-outline"
						title={email}
						description={t('card.email')}
						trailing={<IconButton icon="content-copy" tone="muted" label={t('card.copyEmail')} onPress={() => copyText(email)} />}
					/>
				</MenuGroup>
			)}
			{isPerson && !isMe && (status === 'active' || status === 'invited') && (
				<Button icon="message" label={t('card.message')} busy={isOpening} onPress={() => open(id)} />
			)}
		</>
	);
}

export function ColleagueScreen({ route }: ScreenProps<'Colleague'>) {
	const { t } = useTranslation('chat');
	const member = useMember(route.params.memberId);
	const isOffline = useAppSelector(selectIsOffline);
	const standIn = isOffline ? <ErrorState message={t('card.failed')} /> : <SkeletonRows count={3} />;
	return <FormScreen title={t('card.title')}>{member ? <Card member={member} /> : standIn}</FormScreen>;
}
