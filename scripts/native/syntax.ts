import {parse as parsePlist} from 'plist';
import {SaxesParser} from 'saxes';

import {listFiles, readText, runCommand} from './support';

// The conversion phase parses without resolving Gradle's classes.
const GROOVY_PARSER = `
  def unit = new org.codehaus.groovy.control.CompilationUnit()
  args.each { path -> unit.addSource(path.replaceAll('[/.]', '_'), new File(path).text) }
  unit.compile(org.codehaus.groovy.control.Phases.CONVERSION)
`;

export function checkKotlin(): void {
  runCommand('ktlint', '--relative', ...listFiles('android/*.kt'));
}

export function checkGradle(): void {
  runCommand('groovy', '-e', GROOVY_PARSER, ...listFiles('android/*.gradle'));
}

export function checkSwift(): void {
  runCommand(
    'ast-grep',
    'scan',
    '--rule=scripts/native/swiftSyntax.yml',
    '--report-style=short',
    ...listFiles('ios/*.swift'),
  );
}

export function checkPodfile(): void {
  runCommand('ruby', '-c', 'ios/Podfile');
}

export function checkXml(): void {
  const plistPaths = listFiles(
    'ios/*.plist',
    'ios/*.entitlements',
    'ios/*.xcprivacy',
  );
  const otherPaths = listFiles(
    'android/*.xml',
    'ios/*.storyboard',
    'ios/*.xcscheme',
  );
  for (const fileName of [...plistPaths, ...otherPaths]) {
    // With xmlns, an undeclared prefix such as tools: is an error.
    new SaxesParser({fileName, xmlns: true}).write(readText(fileName)).close();
  }
  plistPaths.forEach(path => parsePlist(readText(path)));
}
