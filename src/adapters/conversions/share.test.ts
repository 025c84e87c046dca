import {toIncomingShare} from './share';

function convertEntry(content: string) {
  return toIncomingShare(
    {name: '1.share', content},
    async fileName => `file:///photos/${fileName}`,
  );
}

it('reads text that Android shared to a thread', async () => {
  expect(
    await convertEntry('{"threadId":"t1","text":"Running late\\n"}'),
  ).toEqual({
    id: '1.share',
    threadId: 't1',
    content: {kind: 'text', text: 'Running late'},
  });
});

it('reads a link that iOS shared without a thread', async () => {
  expect(
    await convertEntry('{"text":"https:\\/\\/example.com"}'),
  ).toMatchObject({
    threadId: null,
    content: {kind: 'text', text: 'https://example.com'},
  });
});

it('refers to the imported copy of a photo', async () => {
  const share = await convertEntry(
    '{"photo":{"fileName":"a.jpg","sizeBytes":2000,"width":80,"height":60}}',
  );

  expect(share.content).toEqual({
    kind: 'photo',
    photo: {
      uri: 'file:///photos/a.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 2000,
      width: 80,
      height: 60,
    },
  });
});

it.each(['{"threadId":"t1"}', '{"text":"  "}'])(
  'reports %s as unsupported',
  async content => {
    expect((await convertEntry(content)).content).toEqual({
      kind: 'unsupported',
    });
  },
);
