import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DEV_SERVER_PATH = path.join(ROOT_DIRECTORY, 'build/devserver');

export async function buildDevServer() {
  // With a directory as its output, Go names the file for the platform.
  const outputDirectory = path.dirname(DEV_SERVER_PATH) + path.sep;
  await promisify(execFile)(
    'go',
    ['build', '-buildvcs=false', '-o', outputDirectory, './dev/cmd/devserver'],
    {cwd: SERVER_DIRECTORY, env: {...process.env, CGO_ENABLED: '0'}},
  );
}

/** Returns the server's URL if `output` holds the line that it prints once it is ready. */
export function parseServerUrl(output: string): string | undefined {
  return /Dev server listening on (\S+)/.exec(output)?.[1];
}
