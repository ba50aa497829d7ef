import { connect, deviceToken } from '@bim/client';
import { DAY_MS } from '@bim/domain';

const STORED_SIGN_IN = JSON.stringify({
	uid: 'ada',
	emailVerified: true,
	isAnonymous: false,
	stsTokenManager: { refreshToken: 'refresh', accessToken: 'access', expirationTime: Date.now() + DAY_MS }
});

test('a keychain that refuses at the start does not cost the sign-in', async () => {
	jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: false, json: async () => ({ error: { message: 'UNAVAILABLE' } }) });
	const getItem = jest.fn(async () => STORED_SIGN_IN).mockRejectedValueOnce(new Error('The keychain is locked.'));
	const setItem = jest.fn().mockRejectedValueOnce(new Error('The keychain is locked.'));

	const connection = connect({ projectId: 'demo-bim', apiKey: 'key', region: 'us-central1' }, { getItem, setItem, removeItem: jest.fn() });

	expect(await deviceToken(connection)).toBe('access');
});
