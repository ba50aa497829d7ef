import type { Member } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Icon, Tag, Text, Touchable } from '../../componentUI';
import { useStyles } from './styles';

interface Props {
	member: Member;
	/** Undefined where only one member is picked. */
	isChosen: boolean | undefined;
	disabled: boolean;
	onPick: (member: Member) => void;
}

export function DirectoryRow({ member, isChosen, disabled, onPick }: Props) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const { displayName, email, avatarUrl, status } = member;
	return (
		<Touchable
			feedback="fill"
			role={isChosen === undefined ? 'button' : 'checkbox'}
			aria-checked={isChosen}
			aria-label={`${displayName}, ${email}`}
			disabled={disabled}
			onPress={() => onPick(member)}
			style={styles.row}
		>
			<Avatar name={displayName} avatarUrl={avatarUrl} size={40} />
			<View style={styles.names}>
				<Text weight="600" tone="strong" numberOfLines={1} style={styles.name}>
					{displayName}
				</Text>
				<Text variant="caption" tone="muted" numberOfLines={1}>
					{email}
				</Text>
			</View>
			{status === 'invited' && <Tag label={t('directory.invited')} tone="muted" />}
			{isChosen !== undefined && (
				<Icon name={isChosen ? 'check-circle' : 'circle-outline'} size={24} tone={isChosen ? 'accentText' : 'muted'} />
			)}
		</Touchable>
	);
}
