import { expect } from '@playwright/test';

const passwordField = (page) => page.getByLabel('Password', { exact: true });

/** Fills in and sends the sign-in form of either app, whatever comes of it. */
export async function submitForm(page, { email, password }) {
	await page.getByLabel('Work e-mail', { exact: true }).fill(email);
	await page.getByRole('button', { name: 'Continue', exact: true }).click();
	await passwordField(page).fill(password);
	await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signInThroughForm(page, person) {
	await submitForm(page, person);
	await expect(passwordField(page), `${person.email} gets past Sign-in`).toBeHidden({ timeout: 60_000 });
}
