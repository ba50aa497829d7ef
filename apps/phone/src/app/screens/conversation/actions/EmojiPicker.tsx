import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Icon, Touchable } from '../../../componentUI';
import { MORE_EMOJI, QUICK_EMOJI } from './emoji';
import { useStyles } from './styles';

interface Props {
	isChosen: (emoji: string) => boolean;
	onPick: (emoji: string) => void;
}

export function EmojiPicker({ isChosen, onPick }: Props) {
	const { t } = useTranslation('chat');
	const styles = useStyles();
	const [showsAll, setShowsAll] = useState(false);
	return (
		<View style={styles.emojiGrid}>
			{(showsAll ? [...QUICK_EMOJI, ...MORE_EMOJI] : QUICK_EMOJI).map((emoji) => (
				<Touchable key={emoji} aria-label={t('actions.reactWith', { emoji })} onPress={() => onPick(emoji)} style={styles.emojiCell}>
					<View style={[styles.emojiDisc, isChosen(emoji) && styles.chosen]}>
						<Text allowFontScaling={false} style={styles.emoji}>
							{emoji}
						</Text>
					</View>
				</Touchable>
			))}
			{!showsAll && (
				<Touchable aria-label={t('actions.moreEmoji')} onPress={() => setShowsAll(true)} style={styles.emojiCell}>
					<View style={styles.emojiDisc}>
						<Icon name="emoticon-plus-outline" size={24} tone="muted" />
					</View>
				</Touchable>
			)}
		</View>
	);
}
