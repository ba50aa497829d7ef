import type { Member } from '@bim/state';
import { useMentionCandidates } from '@bim/state';
import type { Ref } from 'react';
import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Text, Touchable } from '../../../componentUI';
import { useStyles } from './styles';

/** As many as fit above the keyboard of a small phone. Typing more of the name finds the others. */
const MOST_SHOWN = 4;

export interface MentionPickerHandle {
	/** Answers whether the picker used the key. */
	takeKey: (key: string) => boolean;
}

interface Props {
	conversationId: string;
	search: string;
	onPick: (member: Member) => void;
	ref: Ref<MentionPickerHandle>;
}

export function MentionPicker({ conversationId, search, onPick, ref }: Props) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const candidates = useMentionCandidates(conversationId, search).slice(0, MOST_SHOWN);
	const [steps, setSteps] = useState(0);
	const [isDismissed, setIsDismissed] = useState(false);
	const active = isDismissed ? undefined : candidates.at(steps % candidates.length);

	useImperativeHandle(ref, () => ({
		takeKey(key) {
			if (!active) return false;
			if (key === 'Enter' || key === 'Tab') onPick(active);
			else if (key === 'ArrowDown') setSteps(steps + 1);
			else if (key === 'ArrowUp') setSteps(steps - 1);
			else if (key === 'Escape') setIsDismissed(true);
			else return false;
			return true;
		}
	}));

	if (!active) return null;
	return (
		<View style={styles.picker}>
			{candidates.map((member) => (
				<Touchable
					key={member.id}
					aria-label={t('composer.mention', { name: `${member.displayName}, ${member.email}` })}
					onPress={() => onPick(member)}
					style={[styles.candidate, member === active && styles.activeCandidate]}
				>
					<Avatar name={member.displayName} avatarUrl={member.avatarUrl} size={28} />
					<Text variant="label" numberOfLines={1} style={styles.candidateName}>
						{member.displayName}
					</Text>
					<Text variant="caption" numberOfLines={1} style={styles.grow}>
						{member.email}
					</Text>
				</Touchable>
			))}
		</View>
	);
}
