import {spawnSync} from 'node:child_process';

/** Runs a command in the foreground. A failure becomes this process's exit code. */
export function runCommand(
  executable: string,
  args: string[],
  environment: Record<string, string> = {},
) {
  const {error, status} = spawnSync(executable, args, {
    env: {...process.env, CGO_ENABLED: '0', ...environment},
    stdio: 'inherit',
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exitCode = 1;
  }
}
