import { once } from 'es-toolkit';
import { execa } from 'execa';
import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { writeText } from '../common/files';
import { inCache } from '../common/paths';
import { Problem } from '../common/problem';
import { firebaseCommand } from '../common/programs';
import { firebaseEnvironment, writeFirebasePreferences } from './firebase-setup';
import type { EmulatorPlan } from './plan';

/** The command would fetch its Firestore emulator when it first starts it, but by then tests have shut the network. */
export const fetchFirestoreEmulator = once(async (plan: EmulatorPlan) => {
	const receipt = inCache(`firestore-emulator-${(await stat(firebaseCommand())).mtimeMs}`);
	if (existsSync(receipt)) return;

	await writeFirebasePreferences(plan);
	await execa(firebaseCommand(), ['setup:emulators:firestore'], { cwd: plan.folder, env: firebaseEnvironment(plan, tmpdir()) }).catch(() => {
		throw new Problem('The Firestore emulator could not be downloaded: the first run needs the internet.');
	});
	await writeText(receipt, '');
});
