import {existsSync} from 'node:fs';
import {posix} from 'node:path';

import {project as openProject, type ProjectObject} from 'xcode';

import {assertEmpty, findMatches, listFiles, readText} from './support';

const PROJECT_PATH = 'ios/Porchlight.xcodeproj/project.pbxproj';

export function checkXcodeProject(): void {
  const {rootObject, objects: sections} =
    openProject(PROJECT_PATH).parseSync().hash.project;
  const objects = new Map(
    Object.values(sections).flatMap(section => Object.entries(section)),
  );
  assertEmpty(
    findMatches(readText(PROJECT_PATH), /\b([0-9A-F]{24})\b/g).filter(
      id => !objects.has(id),
    ),
    'references to undefined objects',
  );

  const resolveAll = (references: ProjectObject['files'] = []) =>
    references.flatMap(({value}) => objects.get(value) ?? []);
  const {mainGroup = '', targets} = objects.get(rootObject) ?? {};
  const pathsById = new Map(listFilePaths(objects, mainGroup, 'ios'));
  assertEmpty(
    [...pathsById.values()].filter(
      path => !path.startsWith('ios/Pods/') && !existsSync(path),
    ),
    'references to missing files',
  );

  const compiledPaths = resolveAll(targets)
    .flatMap(target => resolveAll(target.buildPhases))
    .filter(phase => phase.isa === 'PBXSourcesBuildPhase')
    .flatMap(phase => resolveAll(phase.files))
    .map(({fileRef = ''}) => pathsById.get(fileRef));
  assertEmpty(
    listFiles('ios/*.swift', 'ios/*.m', 'ios/*.mm').filter(
      path => !compiledPaths.includes(path),
    ),
    'source files that belong to no target',
  );
}

/** Returns the ID and path of each file under the group `id`, without build products. */
function listFilePaths(
  objects: Map<string, ProjectObject>,
  id: string,
  parentPath: string,
): [string, string][] {
  const {children, path = '', sourceTree} = objects.get(id) ?? {};
  const fullPath = posix.join(parentPath, path);
  if (children) {
    return children.flatMap(({value}) =>
      listFilePaths(objects, value, fullPath),
    );
  }
  return sourceTree === '"<group>"' ? [[id, fullPath.replaceAll('"', '')]] : [];
}
