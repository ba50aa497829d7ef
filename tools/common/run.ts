import { execa } from 'execa';
import { ROOT } from './paths';

/** Runs one of the project's programs in this terminal and gives its exit code. */
export async function runInTerminal(program: string, args: string[], env: Record<string, string> = {}): Promise<number> {
	const { exitCode } = await execa(program, args, { cwd: ROOT, env, preferLocal: true, stdio: 'inherit', reject: false });
	return exitCode ?? 1;
}
