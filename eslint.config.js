import js from '@eslint/js';
import nx from '@nx/eslint-plugin';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { createProjectGraphAsync } from 'nx/src/devkit-exports.js';
import typescript from 'typescript-eslint';

// Without a cached project graph, Nx skips its boundary rule and the lint passes.
process.env.NX_ISOLATE_PLUGINS = 'false';
await createProjectGraphAsync();

const MAY_IMPORT = {
	phone: ['state', 'client', 'domain', 'look', 'text'],
	console: ['state', 'client', 'domain', 'look', 'text'],
	functions: ['server', 'domain'],
	cli: ['server', 'domain'],
	server: ['domain', 'sealing', 'text'],
	state: ['client', 'domain', 'sealing', 'text'],
	client: ['domain', 'sealing'],
	sealing: ['domain'],
	domain: [],
	look: [],
	text: []
};
const tagOf = (layer) => `layer:${layer}`;
const depConstraints = Object.entries(MAY_IMPORT).map(([layer, below]) => ({ sourceTag: tagOf(layer), onlyDependOnLibsWithTags: below.map(tagOf) }));

const TESTS = ['**/*.test.{ts,tsx}', 'apps/phone/src/testing/**'];
const NOT_ON_HERMES = 'Hermes, the JavaScript engine of the phones, lacks this.';

export default defineConfig(
	globalIgnores(['**/{dist,coverage,test-results,.cache,.data,.expo,.nx}/', 'apps/phone/{android,ios}/']),
	js.configs.recommended,
	typescript.configs.recommended,
	{
		languageOptions: { globals: globals.node },
		linterOptions: { noInlineConfig: true },
		plugins: { 'import-x': importX },
		settings: {
			'import-x/extensions': ['.ts', '.tsx'],
			'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
			'import-x/ignore': ['node_modules'],
			'import-x/resolver-next': [createTypeScriptImportResolver()]
		},
		rules: {
			'@typescript-eslint/consistent-type-imports': 'error',
			'@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
			'import-x/no-cycle': ['error', { ignoreExternal: true }],
			eqeqeq: ['error', 'smart'],
			'no-console': ['error', { allow: ['warn', 'error'] }],
			// Playwright reads a fixture's needs from its first parameter, even when it has none.
			'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }]
		}
	},
	{ files: ['{tools,bench,tests/faults,apps/cli}/**'], rules: { 'no-console': 'off' } },
	{
		files: ['**/*.cjs', 'apps/phone/*.js', 'apps/phone/**/*.test.{ts,tsx}', 'apps/phone/src/testing/**'],
		languageOptions: { globals: globals.jest },
		rules: { '@typescript-eslint/no-require-imports': 'off' }
	},
	{
		files: ['{apps,libs}/**/*.{ts,tsx}'],
		plugins: { '@nx': nx },
		rules: { '@nx/enforce-module-boundaries': ['error', { depConstraints }] }
	},
	{
		files: ['{apps,libs}/**/*.{ts,tsx}'],
		ignores: ['libs/client/**'],
		rules: {
			'no-restricted-imports': ['error', { patterns: [{ regex: '^@?firebase(/|$)', message: 'Only libs/client speaks to Firebase.' }] }]
		}
	},
	{
		files: ['{apps/phone,apps/console,libs/state}/**/*.{ts,tsx}'],
		plugins: { 'react-hooks': reactHooks },
		rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
	},
	{
		files: ['{apps/phone,libs}/**/*.{ts,tsx}'],
		ignores: ['libs/server/**', '**/*.web.{ts,tsx}', ...TESTS],
		rules: {
			'no-restricted-globals': ['error', ...['crypto', 'Buffer'].map((name) => ({ name, message: NOT_ON_HERMES }))],
			'no-restricted-properties': [
				'error',
				{ object: 'globalThis', property: 'crypto', message: NOT_ON_HERMES },
				...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
					object: 'Intl',
					property,
					message: NOT_ON_HERMES
				}))
			]
		}
	}
);
