import {
  DANA_ID,
  HOME,
  LEO_ID,
  MAYA_ID,
  START_TIME,
} from '@dev/testing/fixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {
  createHurricane,
  createSafetyCheck,
  createStormFeeds,
  createStormReport,
  createTornadoWarning,
} from '@dev/testing/stormFixtures';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen, within} from '@testing-library/react-native';

import type {StormReport} from '@/api/generated';

import StormsScreen from './StormsScreen';

const DESTINATION_ROUTE = 'GET /storms/evacuation-destination';
const INLAND = {lat: 39, lng: -77.2};

async function renderStorms(report: Partial<StormReport>, params?: object) {
  const phone = new TestPhone();
  phone.api.respond('GET /storms', createStormReport(report));
  phone.api.respond('GET /safety-check', {});
  phone.api.respond('GET /circle/map', {
    members: [{userId: MAYA_ID, status: 'home', at: START_TIME, ...HOME}],
  });
  return {phone, ...(await renderScreen(phone, StormsScreen, params))};
}

async function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  await advanceTime(100);
}

describe('without a storm', () => {
  it('is calm and shows the zone and the age of the data', async () => {
    await renderStorms({updatedAt: '2026-06-10T15:58:00Z'});

    expect(screen.getByText('No storms nearby')).toBeVisible();
    expect(screen.getByText('Home is in Zone B')).toBeVisible();
    expect(screen.getByText('Updated 2 min ago')).toBeVisible();
  });

  it.each([
    ['not_connected', 'not_connected', 'Storm alerts are not connected'],
    ['current', 'not_connected', "We can't check for every storm"],
    ['stale', 'current', "We can't check for every storm"],
  ] as const)(
    'does not claim calm with %s alerts and %s cyclones',
    async (alertState, cycloneState, expectedTitle) => {
      await renderStorms({
        feeds: createStormFeeds({
          alerts: {state: alertState},
          cyclones: {state: cycloneState},
        }),
      });

      expect(screen.getByText(expectedTitle)).toBeVisible();
      expect(screen.queryByText(/No storms/)).toBeNull();
    },
  );

  it.each([
    ['alerts', 'Some weather warnings may be missing.', /No storms/],
    ['shelters', 'Some shelter listings may be missing.', /None listed/],
  ])(
    'says that the %s are incomplete',
    async (name, expectedText, unexpectedText) => {
      await renderStorms({
        feeds: createStormFeeds({[name]: {isIncomplete: true}}),
      });

      expect(screen.getByText(expectedText)).toBeVisible();
      expect(screen.queryByText(unexpectedText)).toBeNull();
    },
  );

  it('does not claim calm without a position or a Home', async () => {
    await renderStorms({home: undefined, origin: undefined});

    expect(screen.getByText("We don't know where to look")).toBeVisible();
  });

  it('says that a paused user may miss warnings', async () => {
    await renderStorms({unknownMemberIds: [DANA_ID]});

    expect(screen.getByText(/you may miss warnings/)).toBeVisible();
  });

  it('stops claiming calm once the phone has been offline for minutes', async () => {
    const {phone} = await renderStorms({});

    await phone.setOnline(false);
    await advanceTime(4 * 60_000);

    expect(screen.getByText("We can't check for every storm")).toBeVisible();
  });
});

describe('with a storm', () => {
  it('leads with "Shelter now" for a user inside a tornado warning', async () => {
    await renderStorms({
      features: [createTornadoWarning({memberIdsInPath: [DANA_ID]})],
    });

    expect(screen.getByText('Shelter now')).toBeVisible();
    expect(screen.getByText('Reaches Home in about 12 min')).toBeVisible();
  });

  it('lists a hidden member as unknown, apart from those in the path', async () => {
    await renderStorms({
      features: [createHurricane({memberIdsInPath: [MAYA_ID]})],
      unknownMemberIds: [LEO_ID],
    });

    expect(
      within(screen.getByLabelText('In the path')).getByText('Maya'),
    ).toBeVisible();
    expect(
      within(screen.getByLabelText('Location unknown')).getByText('Leo'),
    ).toBeVisible();
  });

  it('does not call a place outside the cone safe', async () => {
    await renderStorms({
      features: [createHurricane({coversHome: false, homeArrivalAt: null})],
    });

    expect(screen.getByText(/reach far beyond the cone/)).toBeVisible();
  });

  it('counts the time to Home down while offline', async () => {
    const {phone} = await renderStorms({features: [createTornadoWarning()]});

    await phone.setOnline(false);
    await advanceTime(5 * 60_000);

    expect(screen.getByText('Home in about 7 min')).toBeVisible();
  });

  it('drops a warning that ends while offline', async () => {
    const {phone} = await renderStorms({
      features: [createTornadoWarning({expires: '2026-06-10T16:02:00Z'})],
    });

    await phone.setOnline(false);
    await advanceTime(2 * 60_000);

    expect(screen.queryByText(/Tornado warning/)).toBeNull();
  });

  it('opens the storm that a link names', async () => {
    await renderStorms(
      {features: [createTornadoWarning(), createHurricane()]},
      {stormId: 'hurricane'},
    );

    expect(screen.getByText('Home in about 31 h')).toBeVisible();
  });

  it('says so when the storm that a link names is gone', async () => {
    await renderStorms({}, {stormId: 'tornado'});

    expect(
      screen.getByText("That alert has ended, or isn't near you."),
    ).toBeVisible();
  });

  it('keeps an order to shelter in view while another storm is shown', async () => {
    await renderStorms(
      {
        features: [
          createTornadoWarning({memberIdsInPath: [DANA_ID]}),
          createHurricane(),
        ],
      },
      {stormId: 'hurricane'},
    );

    expect(screen.getByText('Tornado warning. Shelter now.')).toBeVisible();
  });

  it('shows the official instruction and the motion in the details', async () => {
    await renderStorms({features: [createTornadoWarning()]});

    await pressText('Home in about 12 min');

    expect(screen.getByText('Move to a basement.')).toBeOnTheScreen();
    expect(screen.getByText('Moving northeast at 23 mph')).toBeOnTheScreen();
  });

  it('marks members as unanswered after one tap on "Ask who\'s safe"', async () => {
    const {phone} = await renderStorms({
      features: [createHurricane({memberIdsInPath: [MAYA_ID]})],
    });
    phone.api.respond('POST /safety-check', {
      check: createSafetyCheck({requesterId: DANA_ID}),
    });

    await pressText("Ask who's safe");

    expect(screen.getByText('No answer')).toBeVisible();
  });
});

describe('sharing', () => {
  it('gives other apps a text without the family in it', async () => {
    const {phone} = await renderStorms({
      features: [createHurricane({memberIdsInPath: [MAYA_ID]})],
    });

    await pressText('Share');
    await pressText('Share with another app');

    expect(phone.services.share.sharedTexts).toEqual([
      'Hurricane Odette. Get supplies ready. Source: NWS Sterling.',
    ]);
  });

  it('passes the storm to chat', async () => {
    const {navigations} = await renderStorms({features: [createHurricane()]});

    await pressText('Share');
    await pressText('Send in a chat');

    expect(navigations).toMatchObject([
      {
        name: 'ShareToChat',
        params: {storm: {id: 'hurricane', name: 'Hurricane Odette'}},
      },
    ]);
  });
});

describe('"Route out"', () => {
  it('opens the planner as an evacuation to the shelter', async () => {
    const {phone, navigations} = await renderStorms({
      features: [createHurricane()],
    });
    phone.api.respond(DESTINATION_ROUTE, {
      outcome: 'shelter',
      destination: INLAND,
      shelterName: 'Oak School',
    });

    await pressText('Route out');

    expect(navigations).toMatchObject([
      {
        name: 'RoutePlanner',
        params: {
          destination: {...INLAND, name: 'Oak School'},
          isEvacuation: true,
        },
      },
    ]);
  });

  it('says that there is no shelter before it routes to a road', async () => {
    const {phone, navigations} = await renderStorms({
      features: [createHurricane()],
    });
    phone.api.respond(DESTINATION_ROUTE, {
      outcome: 'road',
      destination: INLAND,
    });

    await pressText('Route out');
    expect(screen.getByText('No open shelter found')).toBeOnTheScreen();
    await pressText('Route out of the zones');

    expect(navigations).toMatchObject([{params: {destination: INLAND}}]);
  });

  it('explains why there is no destination', async () => {
    const {phone} = await renderStorms({});
    phone.api.respond(DESTINATION_ROUTE, {outcome: 'no_map_data'});

    await pressText('Route out');

    expect(screen.getByText(/No map data here/)).toBeVisible();
  });

  it('warns against driving during a tornado warning', async () => {
    const {phone} = await renderStorms({
      features: [createTornadoWarning({memberIdsInPath: [DANA_ID]})],
    });

    await pressText('Route out');

    expect(screen.getByText("Shelter now. Don't drive")).toBeOnTheScreen();
    expect(phone.api.listRequests(DESTINATION_ROUTE)).toEqual([]);
  });
});
