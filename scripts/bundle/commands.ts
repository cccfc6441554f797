import { spawnSync } from 'node:child_process';

/** Returns the command's stdout. Throws with all of its output if it fails. */
export function runCommand(
  command: string,
  args: string[],
  environment: Record<string, string> = {},
): string {
  const { error, status, signal, stdout, stderr } = spawnSync(command, args, {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    maxBuffer: Infinity,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} exited with ${status ?? signal}.\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

export function runNodeModule(
  moduleName: string,
  args: string[],
  environment?: Record<string, string>,
): string {
  return runCommand(
    process.execPath,
    [require.resolve(moduleName), ...args],
    environment,
  );
}
