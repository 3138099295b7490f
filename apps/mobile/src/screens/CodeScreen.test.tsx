import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createProblem, installFakeApi, OFFLINE } from '../../test/fakeApi';
import { renderScreen } from '../../test/render';
import { useSession } from '../api/session';
import { CodeScreen } from './CodeScreen';

const VERIFY_ROUTE = 'POST /auth/code/verify';
const TOKENS = { accessToken: 'access', refreshToken: 'refresh', userId: 'user' };

async function renderCodeScreen(verifyResponse: object, resendAfterSec = 0) {
  const api = installFakeApi({
    [VERIFY_ROUTE]: verifyResponse,
    'POST /auth/code/request': { resendAfterSec: 30 },
  });
  await renderScreen(CodeScreen, {
    signedIn: false,
    params: { email: 'anna@example.com', resendAfterSec },
  });
  return api;
}

function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);
}

it.each(['482913', '482 913', '482-913\n', '４８２９１３', 'Valid for 10 minutes: 482913'])(
  'submits the code in %j',
  async (text) => {
    const api = await renderCodeScreen(TOKENS);

    enterCode(text);

    await waitFor(() => expect(useSession.getState().status).toBe('signedIn'));
    expect(api.getRequests(VERIFY_ROUTE)).toMatchObject([{ body: { code: '482913' } }]);
  },
);

it.each([
  ['code_wrong', /isn’t right/],
  ['code_expired', /has expired/],
  ['too_many_attempts', /Too many wrong codes/],
] as const)('explains %s', async (code, expected) => {
  await renderCodeScreen(createProblem(422, code));

  enterCode('482913');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('retries the same code after a network error', async () => {
  const api = await renderCodeScreen(OFFLINE);
  enterCode('482913');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.routes[VERIFY_ROUTE] = TOKENS;

  await userEvent.press(retryButton);

  await waitFor(() => expect(useSession.getState().status).toBe('signedIn'));
  expect(api.getRequests(VERIFY_ROUTE)[1]?.body).toMatchObject({ code: '482913' });
});

it('does not offer a new code during the countdown', async () => {
  await renderCodeScreen(TOKENS, 3600);

  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
});

it('restarts the countdown after sending a new code', async () => {
  await renderCodeScreen(TOKENS);

  await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText(/You can ask for a new code in/)).toBeOnTheScreen();
});
