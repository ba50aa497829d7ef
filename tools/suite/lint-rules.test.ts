import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { inRoot, ROOT } from '../common/paths';

const eslint = new ESLint({ cwd: ROOT });

test.each([
	['@nx/enforce-module-boundaries', 'libs/look/src/index.ts', "import '@bim/text';"],
	['no-restricted-imports', 'libs/state/src/index.ts', "import 'firebase/firestore';"],
	['no-restricted-globals', 'libs/domain/src/index.ts', 'crypto.randomUUID();'],
	['import-x/no-cycle', 'libs/look/src/mark.ts', "import { palettes } from './index'; export const mark = palettes;"]
])('%s is in force', { timeout: 120_000 }, async (rule, file, code) => {
	const [{ messages }] = await eslint.lintText(code, { filePath: inRoot(file) });
	expect(messages.map(({ ruleId }) => ruleId)).toEqual([rule]);
});
