import { execa } from 'execa';

/** Runs the operator's command against the test emulators. A failure is an `exitCode`, not a rejection. */
export const bim = (args, env = {}) => execa('npm', ['run', '-s', 'bim', '--', ...args], { env, reject: false });
