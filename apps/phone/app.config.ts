import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.BIM_APP_ID ?? 'com.example.bim';
const ANDROID_MAPS_KEY = process.env.BIM_ANDROID_MAPS_KEY;
/** Only a build for the emulators, which have no TLS, may speak in the clear. */
const IS_LOCAL_BUILD = process.env.EXPO_PUBLIC_BIM_BUILD === 'local';

// Expo compiles this file alone, so it cannot import the palettes. A test holds these equal to them.
const ACCENT = '#5e65de';
const SURFACE = { light: '#ffffff', dark: '#1c1d23' };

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
	icon: './assets/icon.png',
	ios: {
		bundleIdentifier: APP_ID,
		supportsTablet: true,
		infoPlist: {
			NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: IS_LOCAL_BUILD },
			RCTAsyncStorageExcludeFromBackup: true
		}
	},
	android: {
		package: APP_ID,
		allowBackup: false,
		blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
		adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', monochromeImage: './assets/adaptive-icon.png', backgroundColor: ACCENT }
	},
	web: { output: 'single', favicon: './assets/favicon.png' },
	updates: { enabled: false },
	extra: { hasAndroidMapKey: Boolean(ANDROID_MAPS_KEY) },
	plugins: [
		['expo-build-properties', { android: { usesCleartextTraffic: IS_LOCAL_BUILD } }],
		['expo-audio', { microphonePermission: MICROPHONE_USE, enableBackgroundPlayback: false }],
		['expo-image-picker', { photosPermission: PHOTOS_USE, microphonePermission: MICROPHONE_USE, cameraPermission: false }],
		[
			'expo-location',
			{
				locationWhenInUsePermission: LOCATION_USE,
				locationFullAccuracyPermission: LOCATION_USE,
				motionUsagePermission: false,
				locationAlwaysPermission: false,
				locationAlwaysAndWhenInUsePermission: false
			}
		],
		// The app speaks only English, which Android would otherwise lay out mirrored on an Arabic or Hebrew phone.
		['expo-localization', { supportsRTL: false }],
		['expo-local-authentication', { faceIDPermission: FACE_ID_USE }],
		['expo-secure-store', { faceIDPermission: FACE_ID_USE }],
		['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
		['expo-notifications', { icon: './assets/notification.png', color: ACCENT }],
		[
			'expo-splash-screen',
			{ image: './assets/splash.png', imageWidth: 96, backgroundColor: SURFACE.light, dark: { backgroundColor: SURFACE.dark } }
		],
		'expo-video'
	]
};

export default config;
