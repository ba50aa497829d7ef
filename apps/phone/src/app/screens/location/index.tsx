import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutRectangle } from 'react-native';
import { Linking, View } from 'react-native';
import { formatPosition } from '../../components/media/format';
import { PinMap } from '../../components/media/PinMap';
import { Button, Screen, Text, toast } from '../../componentUI';
import type { ScreenProps } from '../../navigation/routes';
import { mapsLink } from '../../platform/media-location';
import { styles } from './styles';

export function LocationScreen({ route: { params: location } }: ScreenProps<'Location'>) {
	const { t } = useTranslation('media');
	const [area, setArea] = useState<LayoutRectangle>();
	const openInMaps = () => void Linking.openURL(mapsLink(location)).catch(toast.failure);

	return (
		<Screen fullWidth title={t('location.title')}>
			<View style={styles.map} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
				{area && <PinMap {...location} width={area.width} height={area.height} />}
			</View>
			<View style={styles.footer}>
				<Text selectable variant="header" centered>
					{formatPosition(location)}
				</Text>
				<Button icon="open-in-new" label={t('location.openInMaps')} onPress={openInMaps} />
			</View>
		</Screen>
	);
}
