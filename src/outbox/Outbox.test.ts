import {advanceTime, TestPhone} from '@dev/testing/TestPhone';

const createQueue = (name, options = {}) => ({
  name,
  send: (payloads, {api}) => api.post(`/${name}`, {body: payloads}),
  ...options,
});
const urgentQueue = createQueue('urgent');
const bulkQueue = createQueue('bulk', {
  batchSize: 2,
  isNewestFirst: true,
  maxLength: 3,
  waitsFor: ['urgent'],
});

let phone;

const getQueue = definition => phone.session.outbox.getQueue(definition);
const listPayloads = definition =>
  getQueue(definition)
    .getItems()
    .map(item => item.payload);
const listSentBatches = () =>
  phone.api.listRequests('POST /(urgent|bulk)').map(request => request.body);

beforeEach(async () => {
  phone = new TestPhone();
  phone.api.respond('POST /urgent');
  phone.api.respond('POST /bulk');
  await phone.start();
});

it('sends items in order and then removes them', async () => {
  getQueue(urgentQueue).enqueue('a');
  getQueue(urgentQueue).enqueue('b');
  await advanceTime();

  expect(listSentBatches()).toEqual([['a'], ['b']]);
  expect(listPayloads(urgentQueue)).toEqual([]);
});

it('sends as soon as the network returns', async () => {
  await phone.setOnline(false);
  getQueue(urgentQueue).enqueue('a');
  await advanceTime(60_000);

  await phone.setOnline(true);

  expect(listSentBatches()).toEqual([['a']]);
});

it('keeps items across a restart', async () => {
  await phone.setOnline(false);
  getQueue(urgentQueue).enqueue('a');

  await phone.restart();

  expect(listPayloads(urgentQueue)).toEqual(['a']);
});

it.each([408, 429, 500, 503])('retries after status %i', async status => {
  phone.api.refuse('POST /urgent', status);
  getQueue(urgentQueue).enqueue('a');
  await advanceTime();

  phone.api.respond('POST /urgent');
  await advanceTime(1000);

  expect(listSentBatches()).toEqual([['a'], ['a']]);
});

it('keeps an item through a 401 and a new sign-in', async () => {
  phone.api.refuse('POST /urgent', 401, {code: 'invalid_session'});
  getQueue(urgentQueue).enqueue('a');
  await advanceTime();

  await phone.signIn();

  expect(getQueue(urgentQueue).getItems()).toMatchObject([
    {payload: 'a', failure: null},
  ]);
});

it('marks a refused item as failed and continues with the next', async () => {
  phone.api.refuse('POST /urgent', 400, {code: 'invalid', message: 'No.'});
  getQueue(urgentQueue).enqueue('a');
  await advanceTime();

  phone.api.respond('POST /urgent');
  getQueue(urgentQueue).enqueue('b');
  await advanceTime();

  expect(getQueue(urgentQueue).getItems()).toMatchObject([
    {payload: 'a', failure: {code: 'invalid', message: 'No.'}},
  ]);
});

it('drains the queue that another waits for first', async () => {
  await phone.setOnline(false);
  [1, 2, 3].forEach(payload => getQueue(bulkQueue).enqueue(payload));
  getQueue(urgentQueue).enqueue('a');
  await advanceTime();

  await phone.setOnline(true);

  expect(listSentBatches()).toEqual([['a'], [3, 2], [1]]);
});

it('drops the oldest items beyond maxLength', async () => {
  await phone.setOnline(false);
  [1, 2, 3, 4, 5].forEach(payload => getQueue(bulkQueue).enqueue(payload));

  await phone.restart();

  expect(listPayloads(bulkQueue)).toEqual([3, 4, 5]);
});

it('does not let a stalled request delay another queue', async () => {
  phone.api.respond('POST /bulk', () => new Promise(() => {}));
  getQueue(bulkQueue).enqueue(1);
  getQueue(urgentQueue).enqueue('a');
  await advanceTime();

  expect(listPayloads(urgentQueue)).toEqual([]);
});
