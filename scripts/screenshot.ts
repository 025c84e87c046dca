// `npm run screenshot`: drives the preview on a disposable dev server and saves screenshots.
import {parseArgs} from 'node:util';

import {chromium} from '@playwright/test';

import buildArtifacts from '../e2e/support/buildArtifacts';
import {getLaunchOptions} from '../e2e/support/chromium';
import {DevServer} from '../e2e/support/DevServer';
import {Phone} from '../e2e/support/Phone';
import {captureScreenshots} from '../e2e/support/screenshots';

const USAGE = `Usage: npm run screenshot -- --output DIRECTORY [--as USER] STEP...

USER is Dana (default), Maya, Leo, Sam, Rosa, "new" (free, no circle) or "none" (signed out).

  link:PATH        open porchlight://PATH
  tap:TEXT         press the control with exactly this label or text
  hold:TEXT        press it for 2 s
  fill:LABEL=TEXT  type into a field
  wait:TEXT        wait until this text is visible
  post:PATH[=JSON] call the dev server's POST /dev/PATH
  offline:         disconnect the phone
  save:NAME        write NAME.png: light and dark, 320, 390 and 430 wide, and with the largest text`;

const HOLD_DURATION_MS = 2000;

async function runStep(
  step: string,
  phone: Phone,
  server: DevServer,
  outputDirectory: string,
) {
  const [, action, target = '', value] =
    /^(\w+):([^=]*)(?:=(.*))?$/s.exec(step) ?? [];
  const {page} = phone;
  // The last match is on the topmost screen or sheet.
  const control = page
    .getByLabel(target, {exact: true})
    .or(page.getByText(target, {exact: true}))
    .filter({visible: true})
    .last();

  switch (action) {
    case 'link':
      return phone.openLink(`porchlight://${step.slice('link:'.length)}`);
    case 'tap':
      return control.click();
    case 'hold':
      return phone.hold(control, HOLD_DURATION_MS);
    case 'fill':
      return control.fill(value ?? '');
    case 'wait':
      return page.getByText(target).filter({visible: true}).first().waitFor();
    case 'post':
      return server.devApi.post(target, JSON.parse(value ?? '{}'));
    case 'offline':
      return phone.setOnline(false);
    case 'save':
      return console.log(
        await captureScreenshots(page, outputDirectory, target),
      );
    default:
      throw new Error(`unknown step "${step}"\n\n${USAGE}`);
  }
}

async function signIn(server: DevServer, userName: string) {
  const state = {position: server.landmarks.office};
  switch (userName) {
    case 'none':
      return {user: null, state};
    case 'new':
      return {user: await server.createUser('Alex'), state};
    default:
      return {user: await server.signInDemoMember(userName), state: {}};
  }
}

async function runCommand() {
  const {values, positionals: steps} = parseArgs({
    allowPositionals: true,
    options: {output: {type: 'string'}, as: {type: 'string', default: 'Dana'}},
  });
  const outputDirectory = values.output;
  if (!outputDirectory || steps.length === 0) {
    throw new Error(USAGE);
  }
  await buildArtifacts();
  const server = await DevServer.start(!['new', 'none'].includes(values.as));
  const browser = await chromium.launch(getLaunchOptions());
  const {user, state} = await signIn(server, values.as);
  const phone = await Phone.open(browser, server, user, state);
  try {
    for (const step of steps) {
      await runStep(step, phone, server, outputDirectory);
    }
  } catch (error) {
    await runStep('save:failure', phone, server, outputDirectory);
    throw error;
  } finally {
    phone.errors.forEach(error => console.error(error));
    await browser.close();
    await server.stop();
  }
}

// The dev server and the browser exit with this process.
runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
