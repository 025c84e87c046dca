import {spawnSync} from 'node:child_process';
import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';

/** Returns the standard output. Throws with all output if `command` fails. */
export function runCommand(command: string, ...args: string[]): string {
  const {error, status, stdout, stderr} = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) {
    throw new Error(
      `cannot run ${command}: ${error.message}. docs/phone-builds.md lists the required tools.`,
    );
  }
  if (status !== 0) {
    throw new Error(
      `${command} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

export function runReactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const args = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return runCommand('npx', '--no', 'react-native', command, ...args);
}

/** Lists the files that match `pathspecs` and that Git does not ignore. */
export function listFiles(...pathspecs: string[]): string[] {
  return runCommand(
    'git',
    'ls-files',
    '--cached',
    '--others',
    '--exclude-standard',
    ...pathspecs,
  )
    .split('\n')
    .filter(existsSync);
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Returns the groups of each match of `pattern`, joined by a slash. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match.slice(1).join('/'));
}

export function createOutputDirectory(name: string): string {
  const directory = `build/native/${name}`;
  rmSync(directory, {recursive: true, force: true});
  mkdirSync(directory, {recursive: true});
  return directory;
}

export function assertEmpty(items: string[], description: string): void {
  if (items.length > 0) {
    throw new Error([`${description}:`, ...new Set(items)].join('\n  '));
  }
}
