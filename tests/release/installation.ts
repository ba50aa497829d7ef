import { expect } from '@playwright/test';
import { execa } from 'execa';
import path from 'node:path';

/** As in a new terminal: nothing that npm added for this checkout, and ports that no other command uses. */
const NEW_TERMINAL = {
	extendEnv: false,
	env: {
		...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(npm_(package|lifecycle|config_local)|BIM_|INIT_CWD)/.test(name))),
		PATH: process.env.PATH.split(path.delimiter)
			.filter((folder) => !folder.includes('node_modules'))
			.join(path.delimiter),
		BIM_PORT_OFFSET: String(Number(process.env.BIM_PORT_OFFSET ?? 0) + 40)
	}
};

export const runScript = (cwd, script, ...args) => execa('npm', ['run', '-s', script, '--', ...args], { ...NEW_TERMINAL, cwd });

/** Runs `npm start` in a folder until it is ready. `signal` reaches its whole process group, as a terminal's would. */
export async function npmStart(cwd) {
	const npm = execa('npm', ['start'], { ...NEW_TERMINAL, cwd, detached: true, all: true, reject: false });
	let output = '';
	npm.all.on('data', (chunk) => (output += chunk));
	const isRunning = () => npm.exitCode === null && npm.signalCode === null;
	const signal = async (name) => {
		if (isRunning()) process.kill(-npm.pid, name);
		await npm;
	};
	process.once('exit', () => signal('SIGTERM'));

	async function printed(pattern, timeout = undefined) {
		await expect.poll(() => pattern.test(output) || !isRunning(), { timeout }).toBe(true);
		expect(output).toMatch(pattern);
		return pattern.exec(output)[1];
	}
	const valueOf = (label) => printed(new RegExp(`^  ${label}  +(\\S+)`, 'm'), 1_200_000);

	return {
		appUrl: await valueOf('App'),
		consoleUrl: await valueOf('Admin console'),
		admin: { email: await valueOf('Admin'), password: await valueOf('Password') },
		linkMailedTo: (email) => printed(new RegExp(`Mail to ${email}: .* (http\\S+)`)),
		signal
	};
}
