import { normalizeServerAddress } from '../serverAddress';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['lab.example.org', 'https://lab.example.org'],
  ['  HTTPS://Lab.Example.org//  ', 'https://lab.example.org'],
  ['example.org:8443/Tankside/', 'https://example.org:8443/Tankside'],
  ['http://192.0.2.7:3000', 'http://192.0.2.7:3000'],
  ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
])('normalizes %j to %s', (address, expected) => {
  expect(normalizeServerAddress(address)).toEqual({ ok: true, value: expected });
});

it.each([
  '',
  'https://',
  'fish room',
  'ftp://example.org',
  'user@example.org',
  'example.org:70000',
])('refuses %j', (address) => {
  expect(normalizeServerAddress(address)).toEqual({ ok: false, errorCode: 'invalidServerAddress' });
});

it('refuses HTTP in a release build', () => {
  jest.replaceProperty(process.env, 'NODE_ENV', 'production');

  const result = normalizeServerAddress('HTTP://lab.example.org');

  expect(result).toEqual({ ok: false, errorCode: 'insecureServerAddress' });
});
