import Config from 'react-native-config';

import { readNativeConfiguration } from './configuration';

jest.mock('react-native-config', () => ({}));

afterEach(() => jest.restoreAllMocks());

test('a trailing slash is removed from API_URL', () => {
  Config.API_URL = 'https://api.test/ ';

  expect(readNativeConfiguration().apiUrl).toBe('https://api.test');
});

test('a missing API_URL names the setting', () => {
  Config.API_URL = undefined;

  expect(readNativeConfiguration).toThrow('API_URL is not set');
});

test.each([
  ['de-AT', 'AT'],
  ['zh-Hant-TW-u-ca-roc', 'TW'],
  ['en', undefined],
])('the region of locale %s is %s', (locale, expected) => {
  Config.API_URL = 'https://api.test';
  const options = new Intl.DateTimeFormat().resolvedOptions();
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ ...options, locale });

  expect(readNativeConfiguration().region).toBe(expected);
});
