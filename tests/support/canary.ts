// `{16,}` would overflow the stack on a run of megabytes.
const ENCODINGS = [
	{ name: 'base64', run: /[\w+/-]{16}[\w+/-]*/g, offsets: [0, 1, 2, 3] },
	{ name: 'hex', run: /[0-9a-f]{16}[0-9a-f]*/gi, offsets: [0, 1] }
];
const NESTED_ENCODINGS = 2;
const FILE_SAMPLE_BYTES = 48;

/** Every name and value in a structure, as bytes. */
function leavesOf(value) {
	if (value instanceof Uint8Array) return [Buffer.from(value)];
	if (typeof value !== 'object' || value === null) return [Buffer.from(String(value))];
	return Object.entries(value).flatMap(([name, inner]) => [Buffer.from(name), ...leavesOf(inner)]);
}

/** The bytes themselves, and whatever in them decodes as base64 or hex. */
function readingsOf(bytes, depth = NESTED_ENCODINGS) {
	if (depth === 0) return [bytes];
	const text = bytes.toString('latin1');
	const decoded = ENCODINGS.flatMap(({ name, run, offsets }) =>
		[...new Set(text.match(run))].flatMap((encoded) => offsets.map((offset) => Buffer.from(encoded.slice(offset), name)))
	);
	return [bytes, ...decoded.flatMap((inner) => readingsOf(inner, depth - 1))];
}

/** Names the canaries that can be read in `haystack`. A file is stored in pieces, so its first and last bytes stand for it. */
export function canariesIn(haystack, canaries) {
	const readable = Buffer.concat(leavesOf(haystack).flatMap((leaf) => readingsOf(leaf)));
	const needlesOf = (canary) =>
		typeof canary === 'string' ? [canary] : [canary.subarray(0, FILE_SAMPLE_BYTES), canary.subarray(-FILE_SAMPLE_BYTES)];
	return Object.keys(canaries).filter((kind) => needlesOf(canaries[kind]).some((needle) => readable.includes(needle)));
}
