import { createNativeNetwork } from './network';

const mockNetInfo = { configure: jest.fn(), addEventListener: jest.fn() };

jest.mock('@react-native-community/netinfo', () => ({
  configure: (configuration: object) => mockNetInfo.configure(configuration),
  addEventListener: (listener: unknown) => mockNetInfo.addEventListener(listener),
}));

test('reachability is checked against the app’s own server', () => {
  createNativeNetwork('https://api.test');

  expect(mockNetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.test/healthz' }),
  );
});

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the state %j is reported as %s', (state, expected) => {
  const listener = jest.fn();
  createNativeNetwork('https://api.test').subscribe(listener);

  mockNetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
