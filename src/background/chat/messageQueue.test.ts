import {
  acknowledgeMessages,
  CIRCLE_THREAD,
  createChatPhone,
  listSentDrafts,
} from '@dev/testing/chat';
import {advanceTime} from '@dev/testing/TestPhone';

import {enqueueDraft} from './messageQueue';

let phone;

function sendDraft(body, attachments = []) {
  enqueueDraft(phone.session, CIRCLE_THREAD, {body, attachments}, false);
}

beforeEach(async () => {
  phone = createChatPhone();
  phone.api.respond('PUT /messages/{id}/photo');
  await phone.start();
});

it('sends offline messages in order after a restart', async () => {
  acknowledgeMessages(phone);
  await phone.setOnline(false);
  sendDraft('first', [{photo: await phone.services.photos.pickPhoto()}]);
  sendDraft('second');
  await phone.restart();

  await phone.setOnline(true);

  expect(listSentDrafts(phone)).toMatchObject([
    {kind: 'photo', body: 'first'},
    {kind: 'text', body: 'second'},
  ]);
});

it('repeats an unacknowledged message with the same ID', async () => {
  sendDraft('hello');

  await advanceTime(11_000);

  const [first, second] = listSentDrafts(phone);
  expect(second.id).toBe(first.id);
});

it('uploads a photo under the ID of its message and deletes the copy', async () => {
  acknowledgeMessages(phone);

  sendDraft('', [{photo: await phone.services.photos.pickPhoto()}]);
  await advanceTime();

  const [{id}] = listSentDrafts(phone);
  expect(phone.api.listRequests(`PUT /messages/${id}/photo`)).toHaveLength(1);
  expect(phone.services.photos.copyUris.size).toBe(0);
});
