import {basename, dirname, parse} from 'node:path';

import {assertEmpty, findMatches, listFiles, readText} from './support';

export function checkAndroidProject(): void {
  const modules = findMatches(readText('android/settings.gradle'), /':(\w+)'/g);
  assertEmpty(
    listFiles('android/*.kt').filter(
      path => !modules.some(module => isSourceOf(module, path)),
    ),
    'Kotlin files outside their package directory in a Gradle module',
  );
  modules.forEach(checkResourceReferences);
  modules.forEach(checkManifestClasses);
}

function getSourcePath(module: string, qualifiedName: string): string {
  return `android/${module}/src/main/java/${qualifiedName.replaceAll('.', '/')}`;
}

function isSourceOf(module: string, path: string): boolean {
  const [packageName = ''] = findMatches(readText(path), /^package (.+)$/gm);
  return dirname(path) === getSourcePath(module, packageName);
}

function checkManifestClasses(module: string): void {
  const [namespace] = findMatches(
    readText(`android/${module}/build.gradle`),
    /namespace "(.+)"/g,
  );
  const sourcePaths = listFiles(`android/${module}/*.kt`);
  assertEmpty(
    listFiles(`android/${module}/*/AndroidManifest.xml`)
      .flatMap(path => findMatches(readText(path), /android:name="\.(.+?)"/g))
      .filter(
        name =>
          !sourcePaths.includes(
            `${getSourcePath(module, `${namespace}.${name}`)}.kt`,
          ),
      ),
    `the manifest of ${module} names classes without a source file`,
  );
}

function checkResourceReferences(module: string): void {
  const resources = listFiles(
    `android/${module}/src/main/res`,
    'android/shared/src/main/res',
  ).flatMap(listResources);
  assertEmpty(
    listFiles(`android/${module}/*.kt`, `android/${module}/*.xml`)
      .flatMap(path =>
        findMatches(
          readText(path),
          path.endsWith('.kt')
            ? /(?<!android\.)R\.([a-z]+)\.(\w+)/g
            : /@([a-z]+)\/(\w+)/g,
        ),
      )
      .filter(reference => !resources.includes(reference)),
    `${module} refers to undefined resources`,
  );
}

/** Returns the `type/name` of each resource that the file at `path` defines. */
function listResources(path: string): string[] {
  const [type] = basename(dirname(path)).split('-');
  return type === 'values'
    ? findMatches(readText(path), /<(\w+) name="(\w+)"/g)
    : [
        `${type}/${parse(path).name}`,
        ...findMatches(readText(path), /@\+(id)\/(\w+)/g),
      ];
}
