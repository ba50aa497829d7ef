import { execa } from 'execa';
import { networkInterfaces } from 'node:os';
import { inRoot } from '../common/paths';
import { Problem } from '../common/problem';
import { emulatorBackend } from '../emulators/plan';
import type { Ports } from '../emulators/ports';
import { EXPO_SETTINGS } from '../web/build';

export function lanAddress(): string {
	const interfaces = Object.values(networkInterfaces()).flatMap((addresses) => addresses ?? []);
	const address = process.env.BIM_LAN_ADDRESS ?? interfaces.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
	if (!address) throw new Problem("This computer is on no network: join the phone's, or set BIM_LAN_ADDRESS.");
	return address;
}

/** Runs Expo's development server, whose bundles reach the emulators at this address. It ends with this process. */
export function startPhoneServer(ports: Ports, address: string): void {
	void execa('expo', ['start', '--dev-client', '--port', String(ports.phone)], {
		cwd: inRoot('apps/phone'),
		env: {
			...EXPO_SETTINGS,
			EXPO_PUBLIC_BIM_BACKEND: JSON.stringify(emulatorBackend(ports, address)),
			EXPO_PUBLIC_BIM_BUILD: 'local',
			REACT_NATIVE_PACKAGER_HOSTNAME: address
		},
		preferLocal: true,
		stdio: ['ignore', 'inherit', 'inherit'],
		reject: false
	});
}
