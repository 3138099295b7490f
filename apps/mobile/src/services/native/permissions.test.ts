import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';

import { nativePermissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

afterEach(() => {
  Platform.OS = 'ios';
  jest.clearAllMocks();
});

test.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
  ['limited', 'limited'],
  ['granted', 'granted'],
] as const)('the library’s status %s is %s', async (status, expected) => {
  jest.mocked(check).mockResolvedValueOnce(status);

  expect(await nativePermissions.getStatus('contacts')).toBe(expected);
});

test('a first refusal on Android is a denial', async () => {
  Platform.OS = 'android';
  jest.mocked(request).mockResolvedValueOnce('denied');

  expect(await nativePermissions.request('microphone')).toBe('denied');
  expect(request).toHaveBeenCalledWith('android.permission.RECORD_AUDIO');
});

test('Android never asks for the camera, which the manifest does not declare', async () => {
  Platform.OS = 'android';

  expect(await nativePermissions.request('camera')).toBe('granted');
  expect(request).not.toHaveBeenCalled();
});
