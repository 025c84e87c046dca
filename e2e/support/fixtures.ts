import {expect, test as baseTest} from '@playwright/test';

import type {PhoneState} from '../../dev/simulator/phoneState';
import {DevServer} from './DevServer';
import {Phone} from './Phone';
import type {TestUser} from './TestUser';

interface Fixtures {
  /** An option for `test.use`. */
  hasDemoFamily: boolean;
  /** Each test has its own, so feeds, clocks and rate limits affect no other test. */
  server: DevServer;
  phones: Phone[];
  /** Launches the app, signed in as `user` or, with null, signed out. */
  openPhone(user: TestUser | null, state?: Partial<PhoneState>): Promise<Phone>;
  /** Jumps the clocks of the server and all phones ahead. Each due timer fires once. */
  advanceTime(durationMs: number): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  hasDemoFamily: [false, {option: true}],

  server: async ({hasDemoFamily}, provide) => {
    const server = await DevServer.start(hasDemoFamily);
    await provide(server);
    await server.stop();
  },

  // Depending on the server makes the phones close before it stops.
  phones: async ({server: _server}, provide, testInfo) => {
    const phones: Phone[] = [];
    await provide(phones);
    for (const [index, {page}] of phones.entries()) {
      if (testInfo.status !== testInfo.expectedStatus && !page.isClosed()) {
        await page.screenshot({
          path: testInfo.outputPath(`phone-${index}.png`),
        });
      }
      await page.close();
    }
    expect(phones.flatMap(phone => phone.errors)).toEqual([]);
  },

  openPhone: ({browser, server, phones}, provide) =>
    provide(async (user, state) => {
      const phone = await Phone.open(browser, server, user, state);
      phones.push(phone);
      return phone;
    }),

  advanceTime: ({server, phones}, provide) =>
    provide(async durationMs => {
      await server.advanceClock(durationMs);
      for (const {page} of phones.filter(phone => !phone.page.isClosed())) {
        await page.clock.fastForward(durationMs);
      }
    }),
});

export {expect};
