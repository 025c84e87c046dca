import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {SERVER_DIRECTORY} from '../dev/devServerProcess';

/**
 * Returns the packages with a test file that matches `sourcePattern`. With `./...`, Go would link
 * every package's test binary only to run nothing in most.
 */
export function findGoPackages(sourcePattern: RegExp): string[] {
  const directories = readdirSync(SERVER_DIRECTORY, {
    encoding: 'utf8',
    recursive: true,
  })
    .filter(fileName => fileName.endsWith('_test.go'))
    .map(fileName => path.join(SERVER_DIRECTORY, fileName))
    .filter(filePath => sourcePattern.test(readFileSync(filePath, 'utf8')))
    .map(filePath => path.dirname(filePath));
  return [...new Set(directories)];
}
