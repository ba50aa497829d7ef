// Stands in for expo-file-system, in memory. Like the real one, it refuses to delete, read or fill what does not exist.

export const Paths = { cache: 'cache', document: 'document' };
export const FileMode = { ReadOnly: 'r' };

/** Each file's bytes by its address. */
export const files = new Map();

const readLengths = [];
export const largestRead = () => Math.max(...readLengths);

class Entry {
	constructor(...parts) {
		this.uri = parts.map((part) => part.uri ?? part).join('/');
		this.name = this.uri.split('/').at(-1);
	}

	get contents() {
		return [...files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
	}

	get exists() {
		return this.contents.length > 0;
	}

	delete() {
		if (!this.exists) throw new Error(`${this.uri} does not exist.`);
		for (const uri of this.contents) files.delete(uri);
	}
}

export class File extends Entry {
	get size() {
		return files.get(this.uri).length;
	}

	create() {
		files.set(this.uri, new Uint8Array());
	}

	async write(bytes, { append = false } = {}) {
		files.set(this.uri, new Uint8Array(Buffer.concat([files.get(this.uri).subarray(0, append ? this.size : 0), bytes])));
	}

	bytes() {
		return this.open().readBytes(this.size);
	}

	open() {
		const bytes = files.get(this.uri);
		return {
			offset: 0,
			async readBytes(length) {
				readLengths.push(length);
				return bytes.slice(this.offset, this.offset + length);
			},
			close() {}
		};
	}
}

export class Directory extends Entry {
	list() {
		return this.contents.map((uri) => new File(uri));
	}
}
