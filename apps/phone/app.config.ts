import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.BIM_APP_ID ?? 'com.example.bim';
const ANDROID_MAPS_KEY = process.env.BIM_ANDROID_MAPS_KEY;

const MICROPHONE_USE = 'The microphone records the voice messages that you send.';
const PHOTOS_USE = 'Your photos and videos are opened only to send the ones that you pick.';
const LOCATION_USE = 'Your location is read only when you share it in a chat.';
const FACE_ID_USE = 'Face ID unlocks your messages.';

const config: ExpoConfig = {
	name: 'Business Messenger',
	slug: 'bim',
	version: '1.0.0',
	platforms: ['ios', 'android', 'web'],
	userInterfaceStyle: 'automatic',
	ios: {
		bundleIdentifier: APP_ID,
		supportsTablet: true,
		infoPlist: {
			NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
			RCTAsyncStorageExcludeFromBackup: true
		}
	},
	android: { package: APP_ID, allowBackup: false },
	web: { output: 'single' },
	updates: { enabled: false },
	extra: { hasAndroidMapKey: Boolean(ANDROID_MAPS_KEY) },
	plugins: [
		['expo-build-properties', { android: { usesCleartextTraffic: false } }],
		['expo-audio', { microphonePermission: MICROPHONE_USE }],
		['expo-image-picker', { photosPermission: PHOTOS_USE, microphonePermission: MICROPHONE_USE, cameraPermission: false }],
		[
			'expo-location',
			{ locationWhenInUsePermission: LOCATION_USE, locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }
		],
		['expo-local-authentication', { faceIDPermission: FACE_ID_USE }],
		['expo-secure-store', { faceIDPermission: FACE_ID_USE }],
		['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
		'expo-video'
	]
};

export default config;
