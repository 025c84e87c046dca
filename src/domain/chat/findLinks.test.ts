import {findLinks} from './findLinks';

it('omits the punctuation around a link', () => {
  expect(findLinks('Menu (https://example.com/a?b=1).')).toEqual([
    {url: 'https://example.com/a?b=1', host: 'example.com'},
  ]);
});

it('reports the host that follows a user name', () => {
  expect(findLinks('https://bank.test@other.test')[0].host).toBe('other.test');
});

it('ignores schemes other than http and https', () => {
  expect(findLinks('tel:911 porchlight://sos')).toEqual([]);
});
