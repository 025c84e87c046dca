import {toFilePath, toFileUri, toSafeFileName} from './files';

it.each([
  [
    'iOS',
    '/Library/Application Support/1.jpg',
    'file:///Library/Application%20Support/1.jpg',
  ],
  [
    'Android',
    '/data/no_backup/photos/1.jpg',
    'file:///data/no_backup/photos/1.jpg',
  ],
])('converts an %s path to a URI and back', (_platform, path, uri) => {
  expect([toFileUri(path), toFilePath(uri)]).toEqual([uri, path]);
});

it('makes a title usable as a file name', () => {
  expect(toSafeFileName('Hike 6/10 #2.gpx')).toBe('Hike 6-10 -2.gpx');
});
