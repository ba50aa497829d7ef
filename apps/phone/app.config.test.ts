import { palettes } from '@bim/look';
import { execFileSync } from 'node:child_process';

/** The Info.plist and the Android manifest as a build would get them, with every plugin applied. */
function resolve(env = {}) {
	const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
	const settings = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_BIM_BUILD: '', BIM_ANDROID_MAPS_KEY: '', ...env };
	const config = JSON.parse(execFileSync(process.execPath, command, { cwd: __dirname, env: settings, encoding: 'utf8', stdio: 'pipe' }));
	const { ios, android } = config._internal.modResults;
	return { config, plist: ios.infoPlist, application: android.manifest.manifest.application[0] };
}

describe('a release', () => {
	const { config, plist, application } = resolve();

	test('speaks nothing in the clear', () => {
		expect(plist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false });
		expect(application.$['android:usesCleartextTraffic']).toBe('false');
	});

	test('stays out of backups', () => {
		expect(plist.RCTAsyncStorageExcludeFromBackup).toBe(true);
		expect(application.$['android:allowBackup']).toBe('false');
	});

	test('keeps its layout on a right-to-left phone', () => {
		expect(application.$['android:supportsRtl']).toBe('false');
	});

	test('asks for four things, each in words of its own, and for nothing in the background', () => {
		const uses = Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription'));
		expect(uses.map(([key]) => key.replace(/^NS|UsageDescription$/g, '')).sort()).toEqual([
			'FaceID',
			'LocationWhenInUse',
			'Microphone',
			'PhotoLibrary'
		]);
		expect(uses.filter(([, words]) => words.includes('PRODUCT_NAME'))).toEqual([]);
		expect(plist.UIBackgroundModes ?? []).toEqual([]);
	});

	test("starts in the palettes' colours", () => {
		const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
		expect(splash).toMatchObject({ backgroundColor: palettes.light.surface, dark: { backgroundColor: palettes.dark.surface } });
		expect(config.android.adaptiveIcon.backgroundColor).toBe(palettes.light.accent);
	});

	test("uses Google's map on Android only when it is given a key", () => {
		const keyed = resolve({ BIM_ANDROID_MAPS_KEY: 'a-key' });
		expect([config.extra.hasAndroidMapKey, keyed.config.extra.hasAndroidMapKey]).toEqual([false, true]);
		expect(keyed.application['meta-data']).toContainEqual({ $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'a-key' } });
	});
});
