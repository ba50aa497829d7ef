import { selectUnreadCount, useAppSelector } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName, TouchableProps } from '../../../componentUI';
import { badgeText, Icon, Text, Touchable } from '../../../componentUI';
import { useStyles } from './styles';

function Cue({ icon, label, ...rest }: TouchableProps & { icon: IconName; label: string }) {
	const styles = useStyles();
	return (
		<Touchable {...rest}>
			<View style={styles.cue}>
				<Text variant="caption" weight="700" tone="onAccent">
					{label}
				</Text>
				<Icon name={icon} size={16} tone="onAccent" />
			</View>
		</Touchable>
	);
}

export function JumpToUnread({ onPress }: { onPress: () => void }) {
	const { t } = useTranslation('chat');
	return <Cue icon="arrow-up" label={t('conversation.toUnread')} onPress={onPress} style={useStyles().atTop} />;
}

/** Counts what has arrived below while the reader is further up. */
export function JumpToLatest({ conversationId, onPress }: { conversationId: string; onPress: () => void }) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const count = useAppSelector((state) => selectUnreadCount(state, conversationId));
	if (count > 0) {
		return (
			<Cue icon="arrow-down" label={t('conversation.newCount', { count, badge: badgeText(count) })} onPress={onPress} style={styles.atBottom} />
		);
	}
	return (
		<Touchable aria-label={t('conversation.toLatest')} onPress={onPress} style={[styles.atBottom, styles.jump]}>
			<Icon name="arrow-down" tone="strong" />
		</Touchable>
	);
}
