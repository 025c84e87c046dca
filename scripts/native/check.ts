// Checks what can be checked without Xcode or the Android SDK. Arguments select checks by name.
import {checkAndroidProject} from './androidProject';
import {checkBundle} from './bundle';
import {checkAutolinking, checkCodegen} from './modules';
import {checkSettings} from './settings';
import {
  checkGradle,
  checkKotlin,
  checkPodfile,
  checkSwift,
  checkXml,
} from './syntax';
import {checkXcodeProject} from './xcodeProject';

const CHECKS: Record<string, () => string | void> = {
  settings: checkSettings,
  xml: checkXml,
  kotlin: checkKotlin,
  gradle: checkGradle,
  'android-project': checkAndroidProject,
  swift: checkSwift,
  podfile: checkPodfile,
  'xcode-project': checkXcodeProject,
  codegen: checkCodegen,
  autolinking: checkAutolinking,
  'android-bundle': () => checkBundle('android'),
  'ios-bundle': () => checkBundle('ios'),
};

function runCheck(name: string): string | void {
  const check = CHECKS[name];
  if (!check) {
    throw new Error(`the checks are ${Object.keys(CHECKS).join(', ')}`);
  }
  return check();
}

const selectedNames = process.argv.slice(2);
for (const name of selectedNames.length > 0
  ? selectedNames
  : Object.keys(CHECKS)) {
  try {
    console.log(`ok    ${name}`, runCheck(name) ?? '');
  } catch (error) {
    console.error(`FAIL  ${name}\n${error}`);
    process.exitCode = 1;
  }
}
