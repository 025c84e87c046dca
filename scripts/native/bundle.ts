import {statSync} from 'node:fs';
import {relative} from 'node:path';

import {
  assertEmpty,
  createOutputDirectory,
  readText,
  runCommand,
  runReactNative,
} from './support';

const MAX_BUNDLE_SIZE_MB = 5.5;
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

export function checkBundle(platform: 'android' | 'ios'): string {
  const bundlePath = `${createOutputDirectory(platform)}/index.jsbundle`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });

  const sourceMap: {sources: string[]} = JSON.parse(
    readText(`${bundlePath}.map`),
  );
  const sourcePaths = sourceMap.sources.map(path => relative('.', path));
  if (!sourcePaths.includes('index.js')) {
    throw new Error(`${bundlePath}.map does not list index.js`);
  }
  assertEmpty(
    sourcePaths.filter(path => /^(dev|e2e)\/|^src\/.*\.test\./.test(path)),
    'development code in the release bundle',
  );

  runCommand(
    HERMES_COMPILER,
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  );

  const sizeMb = statSync(bundlePath).size / 1e6;
  if (sizeMb >= MAX_BUNDLE_SIZE_MB) {
    throw new Error(
      `the bundle is ${sizeMb.toFixed(2)} MB; the limit is ${MAX_BUNDLE_SIZE_MB} MB`,
    );
  }
  return `${sizeMb.toFixed(2)} MB`;
}
