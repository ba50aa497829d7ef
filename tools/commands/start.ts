import { parseArgs } from 'node:util';
import { bundleFunctions } from '../bundle/node-bundle';
import { runCommand } from '../common/problem';
import { planFor } from '../emulators/plan';
import { requireFreePorts } from '../emulators/ports';
import { runLocalStack } from '../local/local-stack';
import { lanAddress, startPhoneServer } from '../local/phone-server';
import { localWebBuild } from '../web/build';

const FROM_SOURCE = { putFunctionsIn: bundleFunctions, webFolderOf: localWebBuild };

await runCommand(async () => {
	const plan = planFor('start');
	const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
	if (!lan) return runLocalStack(plan, FROM_SOURCE);

	const { ports } = plan;
	const address = lanAddress();
	await requireFreePorts([ports.phone]);
	startPhoneServer(ports, address);
	console.log(`A development build on this network loads the app from ${address}:${ports.phone}.`);
	console.log('The emulators have no TLS and trust every caller, so use a network that you trust.');
	// A development build looks for its bundle on the app's usual port, so the web build moves up by one.
	return runLocalStack({ ...plan, ports: { ...ports, phone: ports.phone + 1 } }, FROM_SOURCE, '0.0.0.0');
});
