import { expect, test } from 'vitest';
import { functionsUrl } from './backend-config';
import { backendOfBuild } from './backend-of-build';
import { backendOf, readDeployment } from './deployment';

const VALID = {
	projectId: 'harbour-chat',
	apiKey: `AIza${'x'.repeat(35)}`,
	appUrl: 'https://chat.example.com',
	consoleUrl: 'https://admin.example.com'
};
const EMULATED = { projectId: 'demo-bim', apiKey: 'key', emulators: { host: '127.0.0.1', auth: 1, firestore: 2, functions: 3 } };

test('a deployment gives the apps an HTTPS backend and nothing else', () => {
	const backend = backendOf(readDeployment(JSON.stringify(VALID)));
	expect(Object.keys(backend)).toEqual(['projectId', 'apiKey', 'region', 'forceLongPolling']);
	expect(functionsUrl(backendOfBuild(JSON.stringify(backend), 'release'))).toBe('https://us-central1-harbour-chat.cloudfunctions.net');
});

test.each([
	[{ appUrl: 'http://chat.example.com' }, 'appUrl: Enter a full address'],
	[{ projectId: 'demo-bim' }, 'projectId: A demo project'],
	[{ projectId: undefined, region: 'Europe' }, /projectId: This is needed.*region: /s],
	[{ emulators: EMULATED.emulators }, '"emulators"'],
	[{ consoleUrl: 'https://chat.example.com/admin' }, 'different host names']
])('%j is refused by name', (change, message) => {
	expect(() => readDeployment(JSON.stringify({ ...VALID, ...change }))).toThrow(message);
});

test('only a build that was asked for as local accepts the emulators', () => {
	expect(backendOfBuild(JSON.stringify(EMULATED), 'local')).toMatchObject(EMULATED);
	for (const kind of ['release', undefined]) expect(() => backendOfBuild(JSON.stringify(EMULATED), kind)).toThrow('cannot use the emulators');
	expect(() => backendOfBuild(undefined, 'local')).toThrow('names no server');
});
