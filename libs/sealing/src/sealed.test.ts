import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { base64, messageBinding, MissingKeyError, openBytes, openJson, sealBytes, SEALED_FORMAT, sealJson, singleKey, UnverifiedError } from '.';

const SEEDED = { seed: 20270106, numRuns: 100 };
const NONCE_BYTES = 12;

async function newKey() {
	const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
	return {
		async encrypt(clear, additionalData) {
			const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
			return Uint8Array.from([...iv, ...new Uint8Array(await crypto.subtle.encrypt({ name: 'AES-GCM', iv, additionalData }, key, clear))]);
		},
		async decrypt(sealed, additionalData) {
			const iv = sealed.slice(0, NONCE_BYTES);
			return new Uint8Array(await crypto.subtle.decrypt({ name: 'AES-GCM', iv, additionalData }, key, sealed.slice(NONCE_BYTES)));
		}
	};
}

const key = await newKey();
const keys = singleKey(key);
const place = { orgId: 'harbour', conversationId: 'ada_ben', messageId: 'm1', senderId: 'ada', kind: 'text' };
const binding = messageBinding(place, 'body');
const sealed = await sealJson(keys, binding, { text: 'on my way' });

describe('a sealed value', () => {
	it('opens as the JSON that was sealed', () =>
		fc.assert(
			fc.asyncProperty(fc.jsonValue({ stringUnit: 'binary' }), async (value) => {
				const opened = await openJson(keys, binding, await sealJson(keys, binding, value));
				expect(JSON.stringify(opened)).toBe(JSON.stringify(value));
			}),
			SEEDED
		));

	it('opens as the bytes that were sealed', () =>
		fc.assert(
			fc.asyncProperty(fc.uint8Array({ maxLength: 2000, size: 'max' }), async (bytes) => {
				expect(await openBytes(keys, binding, await sealBytes(keys, binding, bytes))).toEqual(bytes);
			}),
			SEEDED
		));

	it('keeps half of a surrogate pair and a leading byte-order mark', async () => {
		const text = '\ufeffcut \ud83d';
		expect(await openJson(keys, binding, await sealJson(keys, binding, text))).toBe(text);
	});

	it('names its format and key version, and still opens once a newer version is current', async () => {
		const newer = await newKey();
		const rotated = { current: 2, at: (version) => [undefined, key, newer][version] };

		expect(sealed).toMatchObject({ format: SEALED_FORMAT, keyVersion: 1 });
		expect(await openJson(rotated, binding, sealed)).toEqual({ text: 'on my way' });
		await expect(openJson(keys, binding, await sealJson(rotated, binding, 'later'))).rejects.toEqual(new MissingKeyError(2));
	});
});

describe('verification fails', () => {
	const bytes = base64.decode(sealed.data);
	const expectUnverified = (opening) => expect(opening).rejects.toBeInstanceOf(UnverifiedError);

	it('when any one bit is changed', async () => {
		for (let bit = 0; bit < bytes.length * 8; bit++) {
			const changed = bytes.with(bit >> 3, bytes[bit >> 3] ^ (1 << (bit & 7)));
			await expectUnverified(openJson(keys, binding, { ...sealed, data: base64.encode(changed) }));
		}
	});

	it('when it is cut short at any length', async () => {
		for (let length = 0; length < bytes.length; length++) {
			await expectUnverified(openJson(keys, binding, { ...sealed, data: base64.encode(bytes.slice(0, length)) }));
		}
	});

	it.each([['{"text":"clear"}'], [null], [42]])('when its data is replaced by %j', (data) =>
		expectUnverified(openJson(keys, binding, { ...sealed, data }))
	);

	it.each([['clear text'], [{ text: 'clear' }], [{ ...sealed, keyVersion: '1' }]])('when the whole value is replaced by %j', (value) =>
		expectUnverified(openJson(keys, binding, value))
	);

	it.each(Object.keys(place))('under another %s', (part) =>
		expectUnverified(openJson(keys, messageBinding({ ...place, [part]: 'other' }, 'body'), sealed))
	);

	it.each(['preview', 'reaction:ada'])('as the field %s', (field) => expectUnverified(openJson(keys, messageBinding(place, field), sealed)));

	it('when its format or key version is relabelled', async () => {
		await expectUnverified(openJson(keys, binding, { ...sealed, format: 0 }));
		await expectUnverified(openJson({ current: 2, at: () => key }, binding, { ...sealed, keyVersion: 2 }));
	});

	it('under another key', async () => expectUnverified(openJson(singleKey(await newKey()), binding, sealed)));

	it('when the same characters are split differently between the parts of a binding', () =>
		fc.assert(
			fc.asyncProperty(fc.string(), fc.string({ minLength: 1 }), fc.string(), async (start, middle, end) => {
				const value = await sealJson(keys, ['test', start + middle, end], 'text');
				await expectUnverified(openJson(keys, ['test', start, middle + end], value));
			}),
			SEEDED
		));
});
