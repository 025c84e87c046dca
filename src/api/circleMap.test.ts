import {HOME, MAYA_ID} from '@dev/testing/fixtures';
import {TestPhone} from '@dev/testing/TestPhone';

import {createCircleMapQuery} from './circleMap';
import type {MapMember} from './generated';

const EARLIER: MapMember = {
  userId: MAYA_ID,
  status: 'home',
  ...HOME,
  at: '2026-06-10T15:55:00Z',
};
const LATER: MapMember = {...EARLIER, lat: 38.92, at: '2026-06-10T15:59:00Z'};
const PAUSED: MapMember = {userId: MAYA_ID, status: 'paused'};

async function startPhone(members: MapMember[]) {
  const phone = new TestPhone();
  phone.api.respond('GET /circle/map', {members});
  await phone.start();
  return phone;
}

function getCachedMembers({session}: TestPhone) {
  const {queryKey} = createCircleMapQuery(session);
  return session.queryClient.getQueryData(queryKey);
}

it.each([
  ['moves a member', [EARLIER], LATER, [LATER]],
  ['does not move a member back in time', [LATER], EARLIER, [LATER]],
  ['does not restore a member who stopped sharing', [], LATER, []],
  ['does not undo a pause', [PAUSED], LATER, [PAUSED]],
])('a frame %s', async (_, members, data, expected) => {
  const phone = await startPhone(members);

  await phone.receiveFrame({type: 'ping:update', data});

  expect(getCachedMembers(phone)).toEqual(expected);
});

it.each([
  ['keeps a newer cached position', [EARLIER], [LATER]],
  ['drops a member who stopped sharing', [], []],
  ['drops the position of a member who paused', [PAUSED], [PAUSED]],
])('a refetch %s', async (_, members, expected) => {
  const phone = await startPhone([LATER]);

  phone.api.respond('GET /circle/map', {members});
  await phone.receiveFrame({type: 'resync'});

  expect(getCachedMembers(phone)).toEqual(expected);
});
