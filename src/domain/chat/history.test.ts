import {createMessage, createPage} from '@dev/testing/chat';

import {
  applyChanges,
  createHistory,
  mergeMessages,
  prependPage,
} from './history';

const listBodies = history => history.messages.map(message => message.body);
const loadHistory = (sequences, overrides = {}) =>
  createHistory(
    createPage(
      sequences.map(sequence => createMessage(sequence)),
      overrides,
    ),
  );

it('orders frames that arrive out of sequence', () => {
  const history = mergeMessages(loadHistory([1]), [
    createMessage(3),
    createMessage(2),
  ]);

  expect(listBodies(history)).toEqual(['Text 1', 'Text 2', 'Text 3']);
});

it('does not advance the resync position on a frame', () => {
  const history = mergeMessages(loadHistory([1]), [createMessage(3)]);

  expect(history.syncedSequence).toBe(1);
});

it('keeps a deletion when the original arrives after it', () => {
  const deletion = createMessage(1, {revision: 2, body: '', isDeleted: true});

  const history = mergeMessages(loadHistory([]), [deletion, createMessage(1)]);

  expect(history.messages).toEqual([deletion]);
});

it('ignores the deletion of a message older than those loaded', () => {
  const deletion = createMessage(1, {revision: 10, isDeleted: true});

  const history = mergeMessages(loadHistory([9], {hasMore: true}), [deletion]);

  expect(listBodies(history)).toEqual(['Text 9']);
});

it('moves a held message into the thread when it is delivered', () => {
  const heldMessages = [createMessage(2, {sequence: 0, revision: 1})];

  const history = mergeMessages(loadHistory([], {heldMessages}), [
    createMessage(2),
  ]);

  expect(history).toMatchObject({heldMessages: [], messages: [{sequence: 2}]});
});

it('drops the messages of a deleted account', () => {
  const page = createPage([], {participants: []});

  expect(applyChanges(loadHistory([1]), page).messages).toEqual([]);
});

it('prepends an older page', () => {
  const page = createPage([createMessage(8)]);

  const history = prependPage(loadHistory([9], {hasMore: true}), page);

  expect(listBodies(history)).toEqual(['Text 8', 'Text 9']);
});
