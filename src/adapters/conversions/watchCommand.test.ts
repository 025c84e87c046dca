import {parseWatchCommand} from './watchCommand';

const HEADER = {id: 'c1', userId: 'u1', createdAtMs: 1781107200000};

it.each([
  {...HEADER, type: 'sendSos'},
  {...HEADER, type: 'confirmCheckIn', checkInId: 'k1'},
])('accepts $type', command => {
  expect(parseWatchCommand(JSON.stringify(command))).toEqual(command);
});

it.each([
  ['an unknown type', JSON.stringify({...HEADER, type: 'pause'})],
  [
    'a confirmation without checkInId',
    JSON.stringify({...HEADER, type: 'confirmCheckIn'}),
  ],
  ['truncated JSON', '{"id":'],
])('rejects %s', (_name, json) => {
  expect(parseWatchCommand(json)).toBeNull();
});
