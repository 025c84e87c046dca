import {statSync} from 'node:fs';
import path from 'node:path';

/** Returns an absolute path, since Go tests run in their package's directory. Exits if it is missing. */
export function resolveDataDirectory(directory: string): string {
  // npm changes to the repository root and leaves the caller's directory in INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', directory);
  if (!statSync(absolutePath, {throwIfNoEntry: false})?.isDirectory()) {
    console.error(`data directory ${absolutePath} is not a directory`);
    process.exit(2);
  }
  return absolutePath;
}
