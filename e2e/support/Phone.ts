import {type Browser, expect, type Locator, type Page} from '@playwright/test';

import type {FakePosition} from '../../dev/fakes/location';
import {STORAGE_KEYS} from '../../dev/preview/storageKeys';
import type {Simulator} from '../../dev/simulator/createSimulator';
import type {PhoneState} from '../../dev/simulator/phoneState';
import type {DevServer} from './DevServer';
import {
  captureScreenshots,
  DEFAULT_VIEWPORT,
  setFontScale,
} from './screenshots';
import type {TestUser} from './TestUser';

/** The app in a browser context of its own. */
export class Phone {
  /** Uncaught exceptions, which fail the test. */
  readonly errors: Error[] = [];

  private constructor(
    readonly page: Page,
    private server: DevServer,
  ) {
    page.on('pageerror', error => this.errors.push(error));
    page.on('console', message => {
      // Chromium also logs each 4xx response, which many tests cause on purpose.
      if (message.type() === 'error' && message.args().length > 0) {
        console.error(`[app] ${message.text()}`);
      }
    });
  }

  /** By default the phone is online, has every permission and has no position. */
  static async open(
    browser: Browser,
    server: DevServer,
    user: TestUser | null,
    state: Partial<PhoneState> = {},
  ): Promise<Phone> {
    const page = await browser.newPage({
      locale: 'en-US',
      timezoneId: 'America/New_York',
      viewport: DEFAULT_VIEWPORT,
    });
    const phone = new Phone(page, server);
    const storedValues = {[STORAGE_KEYS.phoneState]: JSON.stringify(state)};
    if (user) {
      storedValues[STORAGE_KEYS.pendingSignIn] = JSON.stringify({
        ...user.signInResult,
        user: await user.api.get('/me'),
      });
    }
    await page.addInitScript(values => {
      // The script runs again on each restart.
      if (sessionStorage.length === 0) {
        Object.assign(sessionStorage, values);
      }
    }, storedValues);
    await page.clock.install({time: server.getTimeMs()});
    await page.goto(`${server.url}/dev/preview/phone.html`);
    await phone.waitUntilLaunched();
    return phone;
  }

  /** Runs `action` in the page, where it sees only its parameters. */
  async simulate<Result, Argument = undefined>(
    action: (
      simulator: Simulator,
      argument: Argument,
    ) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const simulator = await this.page.evaluateHandle(() => window.simulator);
    return simulator.evaluate(
      action as (simulator: Simulator) => Result | Promise<Result>,
      argument,
    );
  }

  /** Null simulates a loss of signal. */
  setPosition(position: FakePosition | null) {
    return this.simulate(
      ({geolocation}, value) => geolocation.setPosition(value),
      position,
    );
  }

  setOnline(isOnline: boolean) {
    return this.simulate(
      ({network}, value) => network.setOnline(value),
      isOnline,
    );
  }

  setFontScale(fontScale: number) {
    return setFontScale(this.page, fontScale);
  }

  /** Opens a `porchlight://` link. */
  openLink(url: string) {
    return this.simulate(
      ({linking}, value) => linking.incomingLinks.emit(value),
      url,
    );
  }

  pressButton(name: string) {
    return this.page.getByRole('button', {name, exact: true}).click();
  }

  fillField(label: string, text: string) {
    // Screens lower in the stack stay in the document, hidden.
    return this.page
      .getByLabel(label, {exact: true})
      .filter({visible: true})
      .fill(text);
  }

  /** Presses `target` at `position` or its center while the phone's clock advances by exactly `durationMs`. */
  async hold(
    target: Locator,
    durationMs: number,
    position?: {x: number; y: number},
  ) {
    await target.hover({position});
    // pauseAt rejects a time that has passed when the call reaches the page.
    await expect(async () =>
      this.page.clock.pauseAt(
        await this.page.evaluate(() => Date.now() + 2000),
      ),
    ).toPass();
    await this.page.mouse.down();
    await this.page.clock.runFor(durationMs);
    await this.page.mouse.up();
    await this.page.clock.resume();
    await this.page.clock.setSystemTime(this.server.getTimeMs());
  }

  /** Storage, position, permissions and the network state survive. */
  async restart() {
    await this.page.reload();
    await this.waitUntilLaunched();
  }

  /** Does nothing unless SCREENSHOT_DIRECTORY is set. */
  async saveScreenshots(name: string) {
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
    if (outputDirectory) {
      await captureScreenshots(this.page, outputDirectory, name);
    }
  }

  private async waitUntilLaunched() {
    try {
      await this.page.waitForFunction(
        () => !window.simulator.splashScreen.isVisible,
      );
    } catch (error) {
      throw this.errors[0] ?? error;
    }
  }
}
