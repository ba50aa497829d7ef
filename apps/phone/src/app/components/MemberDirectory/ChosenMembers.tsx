import type { Member } from '@bim/state';
import { useMembers } from '@bim/state';
import type { ComponentRef } from 'react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Avatar, Icon, Text, Touchable } from '../../componentUI';
import { useStyles } from './styles';

/** Keeps the choice in sight while a search or a scroll hides the rows that it came from. */
export function ChosenMembers({ memberIds, onRemove }: { memberIds: string[]; onRemove: (member: Member) => void }) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const strip = useRef<ComponentRef<typeof ScrollView>>(null);
	const members = useMembers(memberIds);
	return (
		<ScrollView
			ref={strip}
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			onContentSizeChange={() => strip.current?.scrollToEnd()}
			style={styles.strip}
			contentContainerStyle={styles.stripContent}
		>
			{members.map((member) => (
				<Touchable
					key={member.id}
					aria-label={t('directory.remove', { name: member.displayName })}
					onPress={() => onRemove(member)}
					style={styles.chipTarget}
				>
					<View style={styles.chip}>
						<Avatar name={member.displayName} avatarUrl={member.avatarUrl} size={24} />
						<Text variant="caption" weight="600" tone="strong" numberOfLines={1} style={styles.chipName}>
							{member.displayName}
						</Text>
						<Icon name="close" size={16} tone="muted" />
					</View>
				</Touchable>
			))}
		</ScrollView>
	);
}
