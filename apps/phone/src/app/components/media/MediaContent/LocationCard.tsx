import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../../componentUI';
import { useAppNavigation } from '../../../navigation/routes';
import type { Position } from '../../../platform/media-location';
import { formatPosition } from '../format';
import { PinMap } from '../PinMap';
import { MAP_HEIGHT, TILE_SIDE, useStyles } from './styles';

interface Props extends Position {
	senderId: string;
	onLongPress?: () => void;
}

export function LocationCard({ onLongPress, ...location }: Props) {
	const { t } = useTranslation('media');
	const styles = useStyles();
	const navigation = useAppNavigation();

	return (
		<Touchable onPress={() => navigation.navigate('Location', location)} onLongPress={onLongPress} style={styles.card}>
			<View aria-hidden style={styles.stillMap}>
				<PinMap {...location} isStill width={TILE_SIDE} height={MAP_HEIGHT} />
			</View>
			<View style={styles.caption}>
				<Text variant="label" weight="700">
					{t('location.title')}
				</Text>
				<Text variant="caption">{formatPosition(location)}</Text>
			</View>
		</Touchable>
	);
}
