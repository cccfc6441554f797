import { parseApiUrl } from '../apiUrl';

it.each(['https://example.com/api', 'http://192.168.1.20:8000'])(
  'accepts %s',
  url => {
    expect(parseApiUrl(url)).toBe(url);
  },
);

it('removes a trailing slash', () => {
  expect(parseApiUrl('https://example.com/')).toBe('https://example.com');
});

it.each([undefined, ''])('reports the value %p as not set', value => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL is not set');
});

it('rejects an address without a scheme', () => {
  expect(() => parseApiUrl('192.168.1.20:8000')).toThrow(
    "EXPO_PUBLIC_API_URL is '192.168.1.20:8000'; expected an http:// or https:// URL.",
  );
});
