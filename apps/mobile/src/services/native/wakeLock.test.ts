import { createNativeWakeLock } from './wakeLock';

let mockIsAwake = false;

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsAwake = true),
  deactivateKeepAwake: () => (mockIsAwake = false),
}));

test('the screen stays on while another holder remains', () => {
  const wakeLock = createNativeWakeLock();
  const release = wakeLock.acquire();
  wakeLock.acquire();

  release();

  expect(mockIsAwake).toBe(true);
});

test('the screen may lock once the last holder has released', () => {
  const release = createNativeWakeLock().acquire();

  release();

  expect(mockIsAwake).toBe(false);
});
