import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { installFakeApi } from '../../test/fakeApi';
import { FakeWebSocket } from '../../test/FakeWebSocket';
import { buildCredits, buildUser } from '../../test/memoryFixtures';
import { createMemoryServices } from '../../test/services';
import { ServicesProvider } from '../services';
import { ApiProvider } from './ApiProvider';
import { useCredits } from './credits';
import { signOut, useSession } from './session';

function Balance() {
  return <Text>{useCredits().data?.short}</Text>;
}

function Root() {
  return useSession().status === 'signedIn' ? <Balance /> : <Text>Signed out</Text>;
}

async function renderSignedIn() {
  FakeWebSocket.install();
  const api = installFakeApi({ 'GET /me': buildUser(), 'GET /credits': buildCredits() });
  const services = createMemoryServices();
  const tokens = { accessToken: 'access', refreshToken: 'refresh', userId: 'user-1' };
  await services.secureStorage.setItem('tokens', JSON.stringify(tokens));
  await renderAsync(
    <ServicesProvider services={services}>
      <ApiProvider>
        <Root />
      </ApiProvider>
    </ServicesProvider>,
  );
  await screen.findByText('3');
  return { api, services };
}

beforeEach(() => {
  jest.useFakeTimers();
  useSession.setState({ status: 'loading', userId: null }, true);
});

test('signing out removes the cache from disk and leaves other entries', async () => {
  const { services } = await renderSignedIn();
  await services.storage.setItem('draft', 'words');
  await waitFor(async () => expect(await services.storage.getItem('queryCache')).not.toBeNull());

  await act(signOut);
  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(await services.storage.getAllKeys()).toEqual(['draft']);
});

test('changes that were missed are fetched when the socket opens', async () => {
  const { api } = await renderSignedIn();
  api.routes['GET /credits'] = buildCredits({ short: 2 });

  await act(async () => FakeWebSocket.instances[0]?.onopen?.());

  expect(await screen.findByText('2')).toBeOnTheScreen();
});
