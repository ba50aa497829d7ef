import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';
import { inRoot } from '../common/paths';
import { renderApiReference } from './render';

test('docs/api.md says what the action table says; `npm run docs:api` rewrites it', async () => {
	const filepath = inRoot('docs/api.md');
	await expect(await format(renderApiReference(), { ...(await resolveConfig(filepath)), filepath })).toMatchFileSnapshot(filepath);
});
