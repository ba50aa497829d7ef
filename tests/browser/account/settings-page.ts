import { expect } from '@playwright/test';
import { button } from '../chat/chat-page';

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export async function openSetting(page, name) {
	await openTab(page, 'Settings');
	await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

export const answerDialog = (page, name) => button(page.getByRole('dialog'), name).click();

export const expectSignIn = (page) => expect(page.getByLabel('Work e-mail', { exact: true })).toBeVisible();

/** The name of every value in the page's localStorage and IndexedDB, but for the Firebase SDK's note of the days it ran. */
export const storedNames = (page) =>
	page.evaluate(async () => {
		const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
		const names = Object.keys(localStorage);
		for (const { name } of await indexedDB.databases()) {
			const database = await resultOf(indexedDB.open(name));
			for (const store of database.objectStoreNames) {
				const keys = await resultOf(database.transaction(store).objectStore(store).getAllKeys());
				names.push(...keys.map((key) => `${name}/${key}`));
			}
			database.close();
		}
		return names.filter((name) => !name.startsWith('firebase-heartbeat-database/'));
	});
