import { useMember } from '@bim/state';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Avatar } from '../../../componentUI';
import type { Position } from '../../../platform/media-location';
import { usePalette } from '../../../theme';
import { formatPosition } from '../format';
import { PIN_HEIGHT, PIN_WIDTH, useStyles } from './styles';

const DROP = 'M19 48C13 40 0 32 0 19a19 19 0 0 1 38 0c0 13-13 21-19 29z';

/** The sender's avatar in a drop, whose tip marks the position. */
export function Pin({ senderId, ...position }: Position & { senderId: string }) {
	const { t } = useTranslation('media');
	const styles = useStyles();
	const { danger } = usePalette();
	const member = useMember(senderId);
	const sender = member?.status === 'removed' ? undefined : member;

	return (
		<View accessible role="img" aria-label={t('location.pin', { coordinates: formatPosition(position) })} style={styles.pin}>
			<Svg width={PIN_WIDTH} height={PIN_HEIGHT} style={StyleSheet.absoluteFill}>
				<Path d={DROP} fill={danger} />
			</Svg>
			<Avatar name={sender?.displayName ?? ''} avatarUrl={sender?.avatarUrl} size={30} />
		</View>
	);
}
