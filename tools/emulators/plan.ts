import type { BackendConfig } from '@bim/domain';
import { backendConfigSchema } from '@bim/domain';
import path from 'node:path';
import { inCache } from '../common/paths';
import type { Ports, Use } from './ports';
import { LOOPBACK, portsFor } from './ports';

export const DEMO_PROJECT = 'demo-bim';
export const DEMO_API_KEY = 'demo-key';

/** Where one set of emulators listens and keeps its working files. */
export interface EmulatorPlan {
	ports: Ports;
	backend: BackendConfig;
	folder: string;
	functionsFolder: string;
	logFile: string;
}

export function emulatorBackend({ auth, firestore, functions }: Ports, host = LOOPBACK): BackendConfig {
	return backendConfigSchema.parse({ projectId: DEMO_PROJECT, apiKey: DEMO_API_KEY, emulators: { host, auth, firestore, functions } });
}

export function planFor(use: Use): EmulatorPlan {
	const ports = portsFor(use);
	const folder = inCache(`emulators-${ports.hub}`);
	return {
		ports,
		backend: emulatorBackend(ports),
		folder,
		functionsFolder: path.join(folder, 'functions'),
		logFile: path.join(folder, 'emulators.log')
	};
}

/** Points `@bim/server`, `bim` and the test helpers at these emulators. */
export function environmentFor({ ports, backend, logFile }: EmulatorPlan, masterSecret: string) {
	return {
		BIM_BACKEND: JSON.stringify(backend),
		BIM_EMULATOR_LOG: logFile,
		BIM_MASTER_SECRET: masterSecret,
		FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
		FIREBASE_EMULATOR_HUB: `${LOOPBACK}:${ports.hub}`,
		FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
		GCLOUD_PROJECT: DEMO_PROJECT,
		METADATA_SERVER_DETECTION: 'none'
	};
}
