import {
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import { FULL_DISK } from '../../../test/native/libraries';
import { nativeFiles } from './files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/libraries').createFileSystemMock(),
);
jest.mock('react-native-quick-base64', () =>
  jest.requireActual('../../../test/native/libraries').createBase64Mock(),
);

const STORED_PATH = '/Container/My Documents/files/drafts/a.mp4';

afterEach(() => jest.clearAllMocks());

test('a short read on Android is continued at the next position', async () => {
  jest.mocked(read).mockResolvedValueOnce('AQI=').mockResolvedValueOnce('Aw==');

  const actual = await nativeFiles.read('drafts/a.mp4', 10, 3);

  expect([...actual]).toEqual([1, 2, 3]);
  expect(read).toHaveBeenLastCalledWith(STORED_PATH, 1, 12, 'base64');
});

test('the empty read that iOS returns at the end of a file is an error', async () => {
  jest.mocked(read).mockResolvedValueOnce('AQI=').mockResolvedValueOnce('');

  await expect(nativeFiles.read('drafts/a.mp4', 0, 3)).rejects.toThrow('ends at offset 2');
});

test('a read of 0 bytes does not reach the library, which would return the whole file', async () => {
  await nativeFiles.read('drafts/a.mp4', 0, 0);

  expect(read).not.toHaveBeenCalled();
});

test('the URI of a picked file is percent-decoded', async () => {
  await nativeFiles.moveTemporary('file:///tmp/Zo%C3%AB%20at%20home.mov', 'drafts/a.mp4');

  expect(moveFile).toHaveBeenCalledWith('/tmp/Zoë at home.mov', STORED_PATH);
});

test('the URI of a stored file is percent-encoded under the current container', async () => {
  expect(await nativeFiles.getUri('drafts/a.mp4')).toBe(
    'file:///Container/My%20Documents/files/drafts/a.mp4',
  );
});

test('stored files are excluded from iCloud backups', async () => {
  await nativeFiles.write('drafts/a.mp4', Uint8Array.of(1));

  expect(mkdir).toHaveBeenCalledWith('/Container/My Documents/files', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a missing file is not unlinked, which the library would reject', async () => {
  jest.mocked(exists).mockResolvedValueOnce(false);

  await nativeFiles.remove('drafts/a.mp4');

  expect(unlink).not.toHaveBeenCalled();
});

test('a failed write on a full disk is reported as storage_full', async () => {
  jest.mocked(writeFile).mockRejectedValueOnce(new Error('write failed: ENOSPC'));
  jest.mocked(getFSInfo).mockResolvedValueOnce(FULL_DISK);

  await expect(nativeFiles.write('a', Uint8Array.of(1))).rejects.toMatchObject({
    code: 'storage_full',
  });
});

test('a failed write with free space keeps its own error', async () => {
  jest.mocked(writeFile).mockRejectedValueOnce(new Error('EACCES'));

  await expect(nativeFiles.write('a', Uint8Array.of(1))).rejects.toThrow('EACCES');
});
