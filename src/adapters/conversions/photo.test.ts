import {toPickedPhoto} from './photo';

const ASSET = {uri: 'file:///tmp/1.jpg', fileSize: 2000, width: 80, height: 60};

it.each([
  ['iOS', 'image/jpg', 'image/jpeg'],
  ['Android', 'image/png', 'image/png'],
])('converts an %s asset of type %s', (_platform, type, mimeType) => {
  expect(toPickedPhoto({assets: [{...ASSET, type}]})).toEqual({
    uri: 'file:///tmp/1.jpg',
    mimeType,
    sizeBytes: 2000,
    width: 80,
    height: 60,
  });
});

it('returns null when the user cancels', () => {
  expect(toPickedPhoto({didCancel: true})).toBeNull();
});

it('tells the user how to allow the camera', () => {
  expect(() => toPickedPhoto({errorCode: 'permission'})).toThrow(
    'Allow Porchlight to use the camera in Settings',
  );
});
