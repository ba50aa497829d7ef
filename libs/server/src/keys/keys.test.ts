import { MissingKeyError, openJson, sealJson, singleKey, UnverifiedError } from '@bim/sealing';
import fc from 'fast-check';
import { randomBytes, subtle } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { Keyring } from './keyring';
import { MASTER_SECRET_NAME, newMasterSecret, unwrapKey, wrapKey } from './master-secret';
import { deriveKey, nodeCipherKey } from './node-cipher';

const SEEDED = { seed: 20270106, numRuns: 50 };
const binding = ['key', 'harbour', 1];

afterEach(() => vi.unstubAllEnvs());

describe("the server's cipher", () => {
	it('writes what WebCrypto, and so a device, can open', () =>
		fc.assert(
			fc.asyncProperty(
				fc.uint8Array({ minLength: 32, maxLength: 32 }),
				fc.uint8Array(),
				fc.uint8Array(),
				async (raw, clear, additionalData) => {
					const sealed = await nodeCipherKey(raw).encrypt(clear, additionalData);
					const key = await subtle.importKey('raw', raw, 'AES-GCM', false, ['decrypt']);
					const opened = await subtle.decrypt({ name: 'AES-GCM', iv: sealed.subarray(0, 12), additionalData }, key, sealed.subarray(12));
					expect(new Uint8Array(opened)).toEqual(clear);
				}
			),
			SEEDED
		));

	it('takes a new nonce every time', async () => {
		const key = nodeCipherKey(randomBytes(32));
		const sealed = await Promise.all(Array.from({ length: 1000 }, () => key.encrypt(Buffer.from('same'), Buffer.from('same'))));
		expect(new Set(sealed.map((bytes) => bytes.toString('hex', 0, 12))).size).toBe(1000);
	});

	it('refuses a shortened tag', async () => {
		const key = nodeCipherKey(randomBytes(32));
		const sealed = await key.encrypt(Buffer.alloc(0), Buffer.alloc(0));
		for (let length = 0; length < sealed.length; length++)
			await expect(key.decrypt(sealed.subarray(0, length), Buffer.alloc(0))).rejects.toThrow();
	});

	it('derives keys by HKDF-SHA-256 (RFC 5869, test case 3)', () => {
		expect(deriveKey(Buffer.alloc(22, 0x0b), '').toString('hex')).toBe('8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d');
	});
});

describe('the master secret', () => {
	const [older, newer] = [newMasterSecret(), newMasterSecret()];
	const rawKey = randomBytes(32);
	const under = (listed, act) => {
		vi.stubEnv(MASTER_SECRET_NAME, listed);
		return act();
	};

	it.each([
		[undefined, /is missing/],
		['  ', /is missing/],
		['hunter2', /must be 32 random bytes/],
		[`${older},`, /must be 32 random bytes/]
	])('wraps nothing when it is absent or malformed (case %#)', async (listed, message) => {
		await expect(under(listed, () => wrapKey(binding, rawKey))).rejects.toMatchObject({
			reason: 'misconfigured',
			message: expect.stringMatching(message)
		});
	});

	it('is named as the fault when it is the wrong one', async () => {
		const wrapped = await under(older, () => wrapKey(binding, rawKey));
		await expect(under(newer, () => unwrapKey(binding, wrapped))).rejects.toThrow(/is not the one that this data was sealed under/);
	});

	it('opens with any listed secret, and wraps with the first', async () => {
		const wrapped = await under(older, () => wrapKey(binding, rawKey));
		const rewrapped = await under(`${newer}, ${older}`, async () => wrapKey(binding, await unwrapKey(binding, wrapped)));
		expect(await under(newer, () => unwrapKey(binding, rewrapped))).toEqual(rawKey);
	});

	it("does not open one organisation's key as another's", async () => {
		const wrapped = await under(older, () => wrapKey(binding, rawKey));
		await expect(unwrapKey(['key', 'other', 1], wrapped)).rejects.toMatchObject({
			reason: 'misconfigured',
			message: expect.stringMatching(/damaged/)
		});
	});
});

describe('a keyring', () => {
	const versions = new Map([1, 2].map((version) => [version, randomBytes(32)]));
	const keyring = new Keyring(2, versions, randomBytes(32));

	it('gives every scope a key of its own', () =>
		fc.assert(
			fc.asyncProperty(fc.uniqueArray(fc.stringMatching(/^[\w-]{1,128}$/), { minLength: 2, maxLength: 2 }), async ([one, other]) => {
				const sealed = await sealJson(keyring.keysFor(`conversation:${one}`), binding, 'text');
				await expect(openJson(keyring.keysFor(`conversation:${other}`), binding, sealed)).rejects.toBeInstanceOf(UnverifiedError);
			}),
			SEEDED
		));

	it("exports a conversation's keys, and never the organisation's", async () => {
		const exported = keyring.exportKeysFor('conversation:ada_ben');
		const sealed = await sealJson({ ...keyring.keysFor('conversation:ada_ben'), current: 1 }, binding, 'text');

		expect(Object.keys(exported)).toEqual(['1', '2']);
		expect(await openJson(singleKey(nodeCipherKey(Buffer.from(exported[1], 'base64'))), binding, sealed)).toBe('text');
		for (const key of versions.values()) expect(Object.values(exported)).not.toContain(key.toString('base64'));
	});

	it('opens nothing under a version that it does not hold', async () => {
		const sealed = await sealJson(keyring.keysFor('avatars'), binding, 'text');
		await expect(openJson(keyring.keysFor('avatars'), binding, { ...sealed, keyVersion: 3 })).rejects.toBeInstanceOf(MissingKeyError);
	});
});
