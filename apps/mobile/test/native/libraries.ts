/** Stand-ins for native libraries, for `jest.mock` in the adapters' tests. */
import { nodeCipher } from '../services/nodeCipher';

export const FULL_DISK = { freeSpace: 4_096, totalSpace: 64e9, freeSpaceEx: 0, totalSpaceEx: 0 };

export function createFileSystemMock(): object {
  return {
    CachesDirectoryPath: '/Container/Caches',
    DocumentDirectoryPath: '/Container/My Documents',
    exists: jest.fn(async () => true),
    getFSInfo: jest.fn(async () => ({ ...FULL_DISK, freeSpace: 9e9 })),
    mkdir: jest.fn(async () => undefined),
    moveFile: jest.fn(async () => undefined),
    read: jest.fn(),
    readdir: jest.fn(async () => []),
    stat: jest.fn(),
    unlink: jest.fn(async () => undefined),
    writeFile: jest.fn(async () => undefined),
  };
}

export function createBase64Mock(): object {
  return { fromByteArray: nodeCipher.encodeBase64, toByteArray: nodeCipher.decodeBase64 };
}

function buildSound() {
  return {
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(async (path: string, _settings: object) => `file://${path}`),
    stopRecorder: jest.fn(async () => 'recorder already stopped'),
    addRecordBackListener: jest.fn<void, [(event: object) => void]>(),
    removeRecordBackListener: jest.fn(),
    startPlayer: jest.fn(async (uri: string) => uri),
    pausePlayer: jest.fn(async () => 'Player paused'),
    stopPlayer: jest.fn(async () => 'Player stopped'),
    addPlayBackListener: jest.fn<void, [(event: object) => void]>(),
    removePlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn<void, [() => void]>(),
    removePlaybackEndListener: jest.fn(),
  };
}

export type SoundMock = ReturnType<typeof buildSound>;

export function createSoundMock(): SoundMock {
  return buildSound();
}
