import { avatarMediaId } from '@bim/domain';
import { avatarFillOf } from '@bim/look';
import { useMediaUri } from '@bim/state';
import { Image } from 'expo-image';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../Icon';
import { useStyles } from './styles';

const GLYPHS = { group: 'account-multiple', bot: 'robot-happy' } as const;

interface Props {
	name: string;
	avatarUrl?: string | null;
	size?: number;
	kind?: 'person' | keyof typeof GLYPHS;
	online?: boolean;
}

function Photo({ mediaId }: { mediaId: string }) {
	const uri = useMediaUri(mediaId);
	// expo-image's disk cache would keep the opened photo after a sign-out.
	return uri ? <Image source={uri} accessibilityLabel="" cachePolicy="memory" recyclingKey={mediaId} style={StyleSheet.absoluteFill} /> : null;
}

export const Avatar = memo(function Avatar({ name, avatarUrl, size = 40, kind = 'person', online }: Props) {
	const { t } = useTranslation();
	const styles = useStyles();
	const [initial] = name.trim();
	const dotSize = Math.min(size * 0.35, 20);

	return (
		<View style={{ width: size, height: size }}>
			<View
				aria-hidden
				style={[
					styles.face,
					kind === 'bot' ? styles.bot : { backgroundColor: avatarFillOf(name) },
					kind === 'group' && { borderRadius: size * 0.3 }
				]}
			>
				{kind === 'person' ? (
					<Text allowFontScaling={false} selectable={false} style={[styles.initial, { fontSize: size * 0.42 }]}>
						{initial?.toUpperCase()}
					</Text>
				) : (
					<Icon name={GLYPHS[kind]} size={size * 0.55} tone="onAccent" />
				)}
				{!!avatarUrl && <Photo mediaId={avatarMediaId(avatarUrl)} />}
			</View>
			{online && <View role="img" aria-label={t('online')} style={[styles.dot, { width: dotSize, height: dotSize }]} />}
		</View>
	);
});
