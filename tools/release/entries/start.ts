import { cp } from 'node:fs/promises';
import path from 'node:path';
import { inRoot } from '../../common/paths';
import { runCommand } from '../../common/problem';
import { planFor } from '../../emulators/plan';
import { runLocalStack } from '../../local/local-stack';

async function putFunctionsIn(folder: string): Promise<void> {
	for (const file of ['index.js', 'package.json']) await cp(inRoot('functions', file), path.join(folder, file));
}

await runCommand(() => runLocalStack(planFor('start'), { putFunctionsIn, webFolderOf: async (app) => inRoot('tools/local-web', app) }));
