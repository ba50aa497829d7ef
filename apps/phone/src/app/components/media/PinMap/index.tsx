import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { MapProps } from './OutlineMap';
import { OutlineMap } from './OutlineMap';
import { Pin } from './Pin';
import { PIN_HEIGHT } from './styles';

const FEW_STREETS = { latitudeDelta: 0.006, longitudeDelta: 0.006 };
/** Apple Maps centres a marker on its position, where Google Maps stands it there. */
const STANDING = { x: 0, y: -PIN_HEIGHT / 2 };

export function PinMap(props: MapProps) {
	// An Android build that has no Google Maps key crashes when a map is mounted.
	if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapKey) return <OutlineMap {...props} />;

	const { lat, lng, senderId, width, height, isStill } = props;
	const coordinate = { latitude: lat, longitude: lng };
	return (
		<MapView
			key={`${lat},${lng}`}
			initialRegion={{ ...coordinate, ...FEW_STREETS }}
			liteMode={isStill}
			toolbarEnabled={false}
			style={{ width, height }}
		>
			<Marker coordinate={coordinate} centerOffset={STANDING}>
				<Pin lat={lat} lng={lng} senderId={senderId} />
			</Marker>
		</MapView>
	);
}
