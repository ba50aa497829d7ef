import { expect } from '@playwright/test';
import { button } from '../chat/chat-page';

export async function attach(page, name) {
	await button(page, 'Attach').click();
	await expect(page.getByRole('dialog').getByRole('button', { name })).toBeInViewport();
	await page.getByRole('dialog').getByRole('button', { name }).click();
	await expect(page.getByRole('dialog')).toBeHidden();
}

export async function pickFile(page, openPicker, { mime, bytes }) {
	const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
	await chooser.setFiles({ name: 'picked', mimeType: mime, buffer: bytes });
}
