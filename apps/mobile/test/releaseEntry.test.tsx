// Starts index.js with the native adapters, over mocks of the native libraries. Jest resolves
// iOS files, so the Android cases differ only where code reads `Platform.OS` while it runs.
import { act, renderAsync, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Appearance, AppRegistry, Platform } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';

import { useSession } from '../src/api/session';
import { useAppearanceStore } from '../src/theme/appearanceStore';
import { installFakeApi } from './fakeApi';
import { FakeWebSocket } from './FakeWebSocket';
import { buildUser } from './memoryFixtures';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./native/libraries').createFileSystemMock(),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-config', () => ({ API_URL: 'https://api.test' }));
jest.mock('react-native-contacts', () => ({}));
jest.mock('react-native-keychain', () => ({
  getAllGenericPasswordServices: async () => [],
  getGenericPassword: jest.fn(),
}));
jest.mock('react-native-nitro-sound', () => ({}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-quick-base64', () =>
  jest.requireActual('./native/libraries').createBase64Mock(),
);
jest.mock('react-native-quick-crypto', () => ({}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh', userId: buildUser().id };

let ReleaseApp: ComponentType;

function storeTokens(tokens: typeof TOKENS | undefined): void {
  (getGenericPassword as jest.Mock).mockImplementation(async ({ service }: { service: string }) =>
    tokens && service === 'app.yearpost.tokens' ? { password: JSON.stringify(tokens) } : false,
  );
}

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  ReleaseApp = registerComponent.mock.lastCall![1]();
  FakeWebSocket.install();
});

beforeEach(() => {
  // The query cache's timers would keep Jest running.
  jest.useFakeTimers();
  useSession.setState({ status: 'loading', userId: null }, true);
});

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('the release entry on %s', (platform) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  it('opens on the welcome screen when the keychain is empty', async () => {
    storeTokens(undefined);

    await renderAsync(<ReleaseApp />);

    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });

  it('opens on the tabs when the keychain holds a session', async () => {
    storeTokens(TOKENS);
    installFakeApi({ 'GET /me': buildUser() });

    await renderAsync(<ReleaseApp />);

    expect(await screen.findByRole('tab', { name: 'Loved ones' })).toBeOnTheScreen();
  });
});

it('passes the appearance setting to the platform', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  act(() => useAppearanceStore.getState().setAppearance('dark'));

  expect(setColorScheme).toHaveBeenCalledWith('dark');
});
