import { expect } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const composer = (page) => page.getByRole('textbox', { name: 'Message', exact: true });
export const chatRow = (page, name) => page.getByTestId('chat').and(page.getByRole('button', { name: new RegExp(`^${escapeRegExp(name)},`) }));
export const messageRow = (page, text) => page.getByTestId('message').filter({ hasText: text, visible: true });

/** "Sending", "Sent", "Sent · Read" or "Failed", as its accessible name. */
export const statusOf = (row) => row.getByRole('img', { name: /^(Sending|Sent|Failed)/ });

export async function openChat(page, name) {
	await chatRow(page, name).click();
	await expect(page.getByTestId('messages')).toBeVisible();
}

export async function send(page, text) {
	await composer(page).fill(text);
	await button(page, 'Send').click();
}

export const goBack = (page) => button(page, 'Back').click();

export async function chooseInSheet(page, name) {
	const sheet = page.getByRole('dialog', { name: 'Options' });
	await expect(button(sheet, name)).toBeInViewport();
	await button(sheet, name).click();
	await expect(sheet).toBeHidden();
}

/** Picks an action from the menu of a message row or a chat row. */
export async function actOn(row, name) {
	await row.click({ button: 'right', position: { x: 6, y: 12 } });
	await chooseInSheet(row.page(), name);
}
