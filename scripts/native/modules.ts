import {readdirSync} from 'node:fs';
import {join} from 'node:path';

import {
  assertEmpty,
  createOutputDirectory,
  findMatches,
  listFiles,
  readText,
  runReactNative,
} from './support';

/** Runs codegen on specs/, and looks for each generated method in the modules. */
export function checkCodegen(): void {
  const outputPath = createOutputDirectory('codegen');
  runReactNative('codegen', {platform: 'all', outputPath});
  const generatedPaths = readdirSync(outputPath, {
    recursive: true,
    encoding: 'utf8',
  }).map(path => join(outputPath, path));

  assertImplemented(
    'Kotlin',
    findMatches(
      readAll(
        generatedPaths.filter(path => /NativePorchlight\w*\.java$/.test(path)),
      ),
      /abstract \w+ (\w+)\(/g,
    ),
    findMatches(
      readAll(listFiles('android/*Module.kt')),
      /override fun (\w+)\(/g,
    ),
  );

  const header = readAll(
    generatedPaths.filter(path => path.endsWith('/PorchlightSpecs.h')),
  );
  assertImplemented(
    'Objective-C++',
    findMatches(header, /@protocol(.+?)@end/gs).flatMap(listMethodSignatures),
    listMethodSignatures(readAll(listFiles('ios/*Module.mm'))),
  );
}

/** Every dependency that has a podspec must link on both platforms. */
export function checkAutolinking(): string {
  const config: {
    dependencies: Record<string, {platforms: {android: unknown; ios: unknown}}>;
  } = JSON.parse(runReactNative('config'));
  const nativePackages = Object.keys(
    JSON.parse(readText('package.json')).dependencies,
  ).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(file =>
        file.endsWith('.podspec'),
      ),
  );
  assertEmpty(
    nativePackages.filter(name => {
      const platforms = config.dependencies[name]?.platforms;
      return !platforms?.android || !platforms.ios;
    }),
    'native packages that do not autolink',
  );
  return `${nativePackages.length} packages`;
}

function assertImplemented(
  language: string,
  expectedMethods: string[],
  actualMethods: string[],
): void {
  if (expectedMethods.length === 0) {
    throw new Error(`codegen generated no methods for ${language}`);
  }
  assertEmpty(
    expectedMethods.filter(method => !actualMethods.includes(method)),
    `methods without an implementation in ${language}`,
  );
}

function listMethodSignatures(source: string): string[] {
  return findMatches(source, /^- (\([^;{]+)/gm).map(signature =>
    signature.trim().replace(/\s+/g, ' '),
  );
}

function readAll(paths: string[]): string {
  return paths.map(readText).join('\n');
}
