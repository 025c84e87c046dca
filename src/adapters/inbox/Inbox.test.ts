import {advanceTime} from '@dev/testing/TestPhone';

import {Emitter} from '@/utils/Emitter';

import {Inbox, type InboxEntry} from './Inbox';

function createInbox(initialFiles: Record<string, string>) {
  const files = new Map(Object.entries(initialFiles));
  const changes = new Emitter();
  const contents: string[] = [];
  const inbox = new Inbox({
    listNames: async () => [...files.keys()],
    readFile: async name => files.get(name) ?? '',
    async removeFile(name) {
      files.delete(name);
    },
    subscribeToChanges: changes.subscribe,
  });
  const recordEntry = jest.fn(async ({content}: InboxEntry) => {
    contents.push(content);
  });
  return {inbox, files, changes, contents, recordEntry};
}

it('delivers the waiting entries of one kind, oldest first', async () => {
  const {inbox, contents, recordEntry} = createInbox({
    '2.command': 'second',
    '1.command': 'first',
    '3.share': 'text',
    '4.tmp': 'partial',
  });

  inbox.subscribe('command', recordEntry);
  await advanceTime();

  expect(contents).toEqual(['first', 'second']);
});

it('delivers a new entry once when changes overlap', async () => {
  const {inbox, files, changes, contents, recordEntry} = createInbox({});
  inbox.subscribe('share', recordEntry);
  await advanceTime();

  files.set('1.share', 'text');
  changes.emit();
  changes.emit();
  await advanceTime();

  expect(contents).toEqual(['text']);
});

it('delivers an entry to the next subscriber unless it was removed', async () => {
  const {inbox, contents, recordEntry} = createInbox({
    '1.share': 'sent',
    '2.share': 'pending',
  });
  const unsubscribe = inbox.subscribe('share', async () => {});
  await advanceTime();
  await inbox.removeEntry('1.share');
  unsubscribe();

  inbox.subscribe('share', recordEntry);
  await advanceTime();

  expect(contents).toEqual(['pending']);
});

it('delivers nothing once unsubscribed', async () => {
  const {inbox, contents, recordEntry} = createInbox({'1.command': 'sos'});

  inbox.subscribe('command', recordEntry)();
  await advanceTime();

  expect(contents).toEqual([]);
});

it('continues past a failed entry and retries it at the next change', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const {inbox, changes, contents, recordEntry} = createInbox({
    '1.command': 'first',
    '2.command': 'second',
  });
  recordEntry.mockRejectedValueOnce(new Error('storage is full'));
  inbox.subscribe('command', recordEntry);
  await advanceTime();

  changes.emit();
  await advanceTime();

  expect(contents).toEqual(['second', 'first']);
});

it('keeps commands when it removes all shares', async () => {
  const {inbox, files} = createInbox({'1.share': 'text', '2.command': 'sos'});

  await inbox.removeEntries('share');

  expect([...files.keys()]).toEqual(['2.command']);
});
