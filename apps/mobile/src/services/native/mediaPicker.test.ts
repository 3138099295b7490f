import { getFSInfo, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { FULL_DISK } from '../../../test/native/libraries';
import type { PickRequest } from '../mediaPicker';
import { createNativeMediaPicker } from './mediaPicker';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/libraries').createFileSystemMock(),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));

const VIDEO_REQUEST: PickRequest = { kind: 'video', source: 'library', limit: 3 };

afterEach(() => jest.clearAllMocks());

test('a cancelled pick has no files', async () => {
  expect(await createNativeMediaPicker().pick(VIDEO_REQUEST)).toEqual([]);
});

test('only the URI of an asset is used, because its name and type are unreliable', async () => {
  const asset = { uri: 'file:///tmp/1.jpg', type: 'image/jpg', fileName: 'Our house.HEIC' };
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [asset] });

  expect(await createNativeMediaPicker().pick(VIDEO_REQUEST)).toEqual([{ uri: asset.uri }]);
});

test('videos are requested in a compatible codec', async () => {
  await createNativeMediaPicker().pick(VIDEO_REQUEST);

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ assetRepresentationMode: 'compatible' }),
  );
});

test('a limit of 0 is not passed on, because the library treats it as unlimited', async () => {
  await createNativeMediaPicker().pick({ ...VIDEO_REQUEST, limit: 0 });

  expect(launchImageLibrary).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 1 }));
});

test.each([
  ['permission', 'permission_denied'],
  ['camera_unavailable', 'unavailable'],
  ['others', 'unavailable'],
] as const)('the error code %s becomes %s', async (errorCode, expected) => {
  jest.mocked(launchCamera).mockResolvedValueOnce({ errorCode });

  const pick = createNativeMediaPicker().pick({ ...VIDEO_REQUEST, source: 'camera' });

  await expect(pick).rejects.toMatchObject({ code: expected });
});

test('the picker does not open on a full disk', async () => {
  jest.mocked(getFSInfo).mockResolvedValueOnce(FULL_DISK);

  await expect(createNativeMediaPicker().pick(VIDEO_REQUEST)).rejects.toMatchObject({
    code: 'storage_full',
  });
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('abandoned Android copies are deleted before the first pick only', async () => {
  jest.mocked(readdir).mockResolvedValue(['rn_image_picker_lib_temp_1.mp4', 'http-cache']);
  const picker = createNativeMediaPicker();

  await picker.pick(VIDEO_REQUEST);
  await picker.pick(VIDEO_REQUEST);

  expect(jest.mocked(unlink).mock.calls).toEqual([
    ['/Container/Caches/rn_image_picker_lib_temp_1.mp4'],
  ]);
});
