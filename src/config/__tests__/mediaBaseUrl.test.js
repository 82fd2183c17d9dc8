import {parseMediaBaseUrl} from '../mediaBaseUrl';

test.each([undefined, ''])('an unset value (%p) is null', value => {
  expect(parseMediaBaseUrl(value)).toBeNull();
});

test.each([
  ['https://example.com', 'https://example.com'],
  ['https://example.com/', 'https://example.com'],
  ['https://example.com:8443/v1//', 'https://example.com:8443/v1'],
])('%s is parsed as %s', (value, expected) => {
  expect(parseMediaBaseUrl(value)).toBe(expected);
});

test.each([
  'http://example.com',
  'example.com',
  'https://',
  'https://example.com/a b',
  'https://example.com?version=1',
])('%s is rejected', value => {
  expect(() => parseMediaBaseUrl(value)).toThrow('must be an HTTPS URL');
});
