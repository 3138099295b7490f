import { NativeModules } from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/libraries').createFileSystemMock(),
);

test('the native module drops metadata, never upscales and adds no rotation', async () => {
  const createResizedImage = jest.fn(async () => ({ uri: 'file:///cache/out.jpg' }));
  NativeModules.ImageResizer = { createResizedImage };
  const { nativeImageEncoder } =
    jest.requireActual<typeof import('./imageEncoder')>('./imageEncoder');

  await nativeImageEncoder.encodeJpeg('file:///in.heic', { maxSize: 3000, quality: 88 });

  const [onlyScaleDown, rotation, outputPath, keepMeta] = [true, 0, null, false];
  expect(createResizedImage).toHaveBeenCalledWith(
    'file:///in.heic',
    3000,
    3000,
    'JPEG',
    88,
    'contain',
    onlyScaleDown,
    rotation,
    outputPath,
    keepMeta,
  );
});
