import { escapeRegExp } from 'es-toolkit';
import { chooseInSheet } from '../chat/chat-page';
import { expect } from '../support/fixtures';

const startingWith = (name) => new RegExp(`^${escapeRegExp(name)}( |$)`);

/** What an admin does in the same way on both surfaces. `front` is whatever takes input now: the topmost dialog, or else the page. */
function commonMoves(page, front) {
	const button = (name) => front.getByRole('button', { name, exact: true });
	const field = (name) => front.getByRole('textbox', { name, exact: true });
	const shown = (text) => page.getByText(text).filter({ visible: true }).first();
	return {
		page,
		button,
		field,
		shown,
		press: (name) => button(name).click(),
		sees: (text) => expect(shown(text)).toBeVisible(),
		async type(values) {
			for (const [name, value] of Object.entries(values)) await field(name).fill(value);
		},
		async answer(question, name) {
			await expect(front.getByRole('heading', { name: question })).toBeVisible();
			await button(name).click();
		},
		async pick(option) {
			await button(startingWith(option)).click();
		}
	};
}

export function inConsole(page) {
	const front = page.locator('main, dialog[open]').last();
	const moves = commonMoves(page, front);
	const goTo = (section) => page.getByRole('navigation', { name: 'Administration' }).getByRole('link', { name: section }).click();
	const row = (name) => page.getByRole('row').filter({ has: page.getByText(name, { exact: true }) });
	return {
		...moves,
		goTo,
		row,
		tile: (label) => page.getByRole('group', { name: label }).locator('strong'),
		choose: (name, label) => front.getByRole('combobox', { name, exact: true }).selectOption({ label }),
		async open(section, name) {
			await goTo(section);
			await page.getByRole('searchbox').fill(name);
			await row(name).getByRole('link').click();
			await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
		},
		async onRow(name, command) {
			await moves.press(`Actions for ${name}`);
			await moves.press(command);
		},
		async onSeveral(names, command) {
			for (const name of names) await row(name).getByRole('checkbox').check();
			await moves.press(command);
		},
		verify: moves.press
	};
}

export function onPhone(page) {
	const front = page.locator('body, [role=dialog], [aria-modal=true]').last();
	const moves = commonMoves(page, front);
	const row = (name) => page.getByRole('button', { name: startingWith(name) });

	async function goTo(section) {
		const tab = page.getByRole('tab', { name: 'Admin' });
		await tab.click();
		await expect(page.getByRole('heading', { name: 'Admin', exact: true })).toBeVisible();
		await row(section).click();
	}

	return {
		...moves,
		goTo,
		row,
		tile: (label) => page.getByRole('group', { name: label }).getByText(/^([\d,.]+|—)$/),
		async choose(name, label) {
			if (name === 'Role') return page.getByRole('radio', { name: label }).click();
			await moves.press(startingWith(`${name}:`));
			if (name === 'Time zone') await page.getByRole('searchbox').fill(label);
			await moves.pick(label);
		},
		async open(section, name) {
			await goTo(section);
			await page.getByRole('searchbox').fill(name);
			await row(name).click();
			await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
		},
		async onRow(name, command) {
			await row(name).click();
			await chooseInSheet(page, command);
		},
		async onSeveral(names, command) {
			await moves.press('Select members');
			for (const name of names) await page.getByRole('checkbox', { name: startingWith(name) }).click();
			await moves.press('Actions');
			await chooseInSheet(page, command);
		},
		async verify(command) {
			await moves.press('Verify');
			await chooseInSheet(page, command);
		}
	};
}

export async function addMember(admin, { email, displayName }) {
	await admin.goTo('Members');
	await admin.press('Add member');
	await admin.type({ 'E-mail': email, 'Display name': displayName });
	await admin.press('Add and invite');
}
