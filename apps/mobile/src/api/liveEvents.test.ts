import { createProblem, installFakeApi, OFFLINE } from '../../test/fakeApi';
import { FakeWebSocket } from '../../test/FakeWebSocket';
import { buildUser } from '../../test/memoryFixtures';
import { subscribeToLiveEvents } from './liveEvents';
import { startSession } from './session';

const MAX_DELAY_MS = 30_000;
const handlers = { onOpen: jest.fn(), onEvent: jest.fn() };
let unsubscribe: () => void;

async function subscribe() {
  unsubscribe = subscribeToLiveEvents(handlers);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  FakeWebSocket.install();
  installFakeApi({ 'GET /me': buildUser() });
  await startSession({ accessToken: 'old', refreshToken: 'refresh', userId: 'user-1' });
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

test('the token travels as a subprotocol and not in the address', async () => {
  await subscribe();

  expect(FakeWebSocket.instances).toMatchObject([
    { url: 'ws://api.test/events', protocols: ['bearer', 'old'] },
  ]);
});

test('an expired token is refreshed before the handshake', async () => {
  installFakeApi({
    'GET /me': ({ authorization }) =>
      authorization === 'Bearer new' ? buildUser() : createProblem(401, 'unauthenticated'),
    'POST /auth/refresh': { accessToken: 'new', refreshToken: 'next', userId: 'user-1' },
  });

  await subscribe();

  expect(FakeWebSocket.instances[0]?.protocols).toEqual(['bearer', 'new']);
});

test('a message reaches the handler as an event', async () => {
  const expected = { type: 'reply_received', memoryId: 'memory-1' };
  await subscribe();

  FakeWebSocket.instances[0]?.onmessage?.({ data: JSON.stringify(expected) });

  expect(handlers.onEvent).toHaveBeenCalledWith(expected);
});

test('a closed socket is opened again', async () => {
  await subscribe();

  FakeWebSocket.instances[0]?.close();
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('the socket opens within 30 seconds after a long outage', async () => {
  const api = installFakeApi({ 'GET /me': OFFLINE });
  await subscribe();
  await jest.advanceTimersByTimeAsync(20 * MAX_DELAY_MS);

  api.routes['GET /me'] = buildUser();
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('unsubscribing stops the reconnects', async () => {
  await subscribe();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('a socket that opens after unsubscribing is closed', async () => {
  await subscribe();
  unsubscribe();
  const close = jest.spyOn(FakeWebSocket.prototype, 'close');

  FakeWebSocket.instances[0]?.onopen?.();

  expect(close).toHaveBeenCalledTimes(1);
});
