/** A Firestore timestamp, from either the client or the admin SDK. */
export interface StoredTime {
	toMillis(): number;
}

/** AES-256-GCM output (nonce, ciphertext, tag): base64 for text, bytes for media chunks. */
export interface Sealed<Data = string> {
	format: number;
	keyVersion: number;
	data: Data;
}

type AsMillis<Value> = Value extends StoredTime ? number : Value;

/** A document as the apps hold it: with its id, and its times as milliseconds. */
export type Loaded<Doc> = { id: string } & { [Field in keyof Doc]: AsMillis<Doc[Field]> };

const isStoredTime = (value: unknown): value is StoredTime => typeof value === 'object' && value !== null && 'toMillis' in value;

export function toLoaded<Doc extends object>(id: string, doc: Doc): Loaded<Doc> {
	const fields = Object.entries(doc).map(([field, value]: [string, unknown]) => [field, isStoredTime(value) ? value.toMillis() : value]);
	return { ...Object.fromEntries(fields), id } as Loaded<Doc>;
}
