/** Runs in the page. */
async function readEveryStore() {
	const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
	const stores = { localStorage: { ...localStorage }, sessionStorage: { ...sessionStorage }, cookie: document.cookie };

	for (const { name } of await indexedDB.databases()) {
		const database = await settled(indexedDB.open(name));
		for (const storeName of database.objectStoreNames) {
			const store = database.transaction(storeName).objectStore(storeName);
			const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(settled));
			const readable = await Promise.all(values.map((value) => (value instanceof Blob ? value.bytes() : value)));
			stores[`${name}/${storeName}`] = Object.fromEntries(keys.map((key, index) => [key, readable[index]]));
		}
		database.close();
	}
	const files = await Array.fromAsync((await navigator.storage.getDirectory()).keys());
	return { stores, unread: [...(await caches.keys()), ...files] };
}

/** All that a page has stored, by store and name. */
export async function storageOf(page) {
	const { stores, unread } = await page.evaluate(readEveryStore);
	if (unread.length > 0) throw new Error(`The page also keeps caches or files, which this search must learn to read: ${unread}`);
	return stores;
}
