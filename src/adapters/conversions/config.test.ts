import {parseApiUrl} from './config';

it('removes spaces and a trailing slash', () => {
  expect(parseApiUrl(' https://api.example.com/ ')).toBe(
    'https://api.example.com',
  );
});

it.each([undefined, '', 'api.example.com'])(
  'names API_URL when it is %p',
  value => {
    expect(() => parseApiUrl(value)).toThrow('API_URL in config/*.env');
  },
);
