import { LIMITS } from '@bim/domain';
import type { Message } from '@bim/state';
import { useMessage } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../../componentUI';
import { Icon, IconButton, Text, useDiscardGuard } from '../../../componentUI';
import { useSender } from '../people/useSender';
import { summariseMessage } from '../text/summary';
import { useStyles } from './styles';

interface BannerProps {
	icon: IconName;
	title: string;
	message: Message | null | undefined;
	cancelLabel: string;
	onCancel: () => void;
}

function SubjectBanner({ icon, title, message, cancelLabel, onCancel }: BannerProps) {
	const styles = useStyles();
	return (
		<View style={styles.banner}>
			<Icon name={icon} tone="accentText" />
			<View style={styles.grow}>
				<Text variant="caption" weight="700" tone="accentText" numberOfLines={1}>
					{title}
				</Text>
				<Text variant="caption" numberOfLines={1}>
					{summariseMessage(message)}
				</Text>
			</View>
			<IconButton icon="close" tone="muted" label={cancelLabel} onPress={onCancel} />
		</View>
	);
}

export function ReplyBanner({ conversationId, messageId, onCancel }: { conversationId: string; messageId: string; onCancel: () => void }) {
	const { t } = useTranslation('chat');
	const message = useMessage(conversationId, messageId);
	const { name } = useSender(message?.senderId, message?.body?.senderName);
	return (
		<SubjectBanner
			icon="reply"
			title={t('composer.replying', { name })}
			message={message}
			cancelLabel={t('composer.cancelReply')}
			onCancel={onCancel}
		/>
	);
}

export function EditBanner({ original, isChanged, onCancel }: { original: Message; isChanged: boolean; onCancel: () => void }) {
	const { t } = useTranslation('chat');
	useDiscardGuard(isChanged);
	return (
		<SubjectBanner icon="pencil" title={t('composer.editing')} message={original} cancelLabel={t('composer.cancelEdit')} onCancel={onCancel} />
	);
}

export function LengthNote({ length }: { length: number }) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const limit = LIMITS.messageLength;
	const isOver = length > limit;
	return (
		<View style={styles.lengthNote}>
			{isOver && (
				<Text role="alert" variant="caption" tone="dangerText" style={styles.grow}>
					{t('composer.tooLong', { limit })}
				</Text>
			)}
			<Text variant="caption" weight="600" tone={isOver ? 'dangerText' : 'muted'}>
				{t('composer.counter', { length, limit })}
			</Text>
		</View>
	);
}

export function ReadOnlyNote({ reason }: { reason: 'archived' | 'suspended' | 'removed' }) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	return (
		<View role="status" style={styles.readOnly}>
			<Icon name={reason === 'archived' ? 'archive-outline' : 'lock-outline'} tone="muted" />
			<Text tone="muted" style={styles.grow}>
				{t(`readOnly.${reason}`)}
			</Text>
		</View>
	);
}
