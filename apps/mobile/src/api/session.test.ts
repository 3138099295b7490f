import { createProblem, installFakeApi, OFFLINE, type RecordedRequest } from '../../test/fakeApi';
import { buildCredits } from '../../test/memoryFixtures';
import { createMemoryStorage } from '../../test/services/devices';
import { callApi } from './client';
import { restoreSession, signOut, startSession, useSession } from './session';

const OLD_TOKENS = { accessToken: 'old', refreshToken: 'old-refresh', userId: 'user-1' };
const NEW_TOKENS = { accessToken: 'new', refreshToken: 'new-refresh', userId: 'user-1' };
const UNAUTHENTICATED = createProblem(401, 'unauthenticated');

function acceptNewTokenOnly({ authorization }: RecordedRequest) {
  return authorization === 'Bearer new' ? buildCredits() : UNAUTHENTICATED;
}

function getCredits() {
  return callApi('get', '/credits', {});
}

let secureStorage: ReturnType<typeof createMemoryStorage>;

beforeEach(async () => {
  secureStorage = createMemoryStorage();
  await restoreSession(secureStorage);
  await startSession(OLD_TOKENS);
});

test('concurrent requests with an expired token share one refresh', async () => {
  const api = installFakeApi({
    'GET /credits': acceptNewTokenOnly,
    'POST /auth/refresh': NEW_TOKENS,
  });

  const actual = await Promise.all([getCredits(), getCredits(), getCredits()]);

  expect(actual).toEqual([buildCredits(), buildCredits(), buildCredits()]);
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('refreshed tokens are used after a restart', async () => {
  const api = installFakeApi({
    'GET /credits': acceptNewTokenOnly,
    'POST /auth/refresh': NEW_TOKENS,
  });
  await getCredits();

  await restoreSession(secureStorage);
  await getCredits();

  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh token signs out', async () => {
  installFakeApi({ 'GET /credits': UNAUTHENTICATED, 'POST /auth/refresh': UNAUTHENTICATED });

  await expect(getCredits()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(useSession.getState()).toMatchObject({ status: 'signedOut', wasRevoked: true });
});

test('a second 401 after the refresh signs out', async () => {
  installFakeApi({ 'GET /credits': UNAUTHENTICATED, 'POST /auth/refresh': NEW_TOKENS });

  await expect(getCredits()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(useSession.getState().status).toBe('signedOut');
});

test.each([
  ['offline', OFFLINE],
  ['internal', createProblem(500, 'internal')],
  ['rate_limited', createProblem(429, 'rate_limited')],
])('a refresh that fails with %s keeps the session', async (code, response) => {
  installFakeApi({ 'GET /credits': UNAUTHENTICATED, 'POST /auth/refresh': response });

  await expect(getCredits()).rejects.toMatchObject({ code });

  expect(useSession.getState().status).toBe('signedIn');
});

test('a refresh that finishes after a sign-out does not sign in again', async () => {
  installFakeApi({
    'GET /credits': acceptNewTokenOnly,
    'POST /auth/refresh': () => signOut().then(() => NEW_TOKENS),
  });

  await expect(getCredits()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(useSession.getState().status).toBe('signedOut');
});

test('a request is not repeated with another account’s token', async () => {
  const api = installFakeApi({
    'GET /credits': () =>
      startSession({ ...NEW_TOKENS, userId: 'user-2' }).then(() => UNAUTHENTICATED),
  });

  await expect(getCredits()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(api.getRequests('GET /credits')).toHaveLength(1);
});

test('signing out revokes the refresh token', async () => {
  const api = installFakeApi({ 'POST /auth/logout': null });

  await signOut();

  expect(api.getRequests('POST /auth/logout')[0]?.body).toEqual({ refreshToken: 'old-refresh' });
});

test('signing out offline removes the tokens and no other secret', async () => {
  installFakeApi({ 'POST /auth/logout': OFFLINE });
  await secureStorage.setItem('deviceKey', 'key');

  await signOut();

  expect(await secureStorage.getAllKeys()).toEqual(['deviceKey']);
});

test('damaged stored tokens count as signed out', async () => {
  await secureStorage.setItem('tokens', '{"accessToken":');

  await restoreSession(secureStorage);

  expect(useSession.getState().status).toBe('signedOut');
});

test('a wrong password causes no refresh', async () => {
  const api = installFakeApi({ 'POST /auth/login': createProblem(401, 'credentials_wrong') });

  const signIn = callApi('post', '/auth/login', { body: { email: 'a@b.example', password: 'x' } });

  await expect(signIn).rejects.toMatchObject({ code: 'credentials_wrong' });
  expect(api.getRequests('POST /auth/refresh')).toEqual([]);
});
