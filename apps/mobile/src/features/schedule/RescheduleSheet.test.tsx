import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildScheduledMemory, RECIPIENT } from '../../../test/drafts';
import { createProblem, installFakeApi, OFFLINE, type FakeApi } from '../../../test/fakeApi';
import { renderWithProviders } from '../../../test/render';
import type { Quote } from '../../api/types';
import { RescheduleSheet } from './RescheduleSheet';

const QUOTE_ROUTE = 'POST /schedule/quote';
const UPDATE_ROUTE = 'PATCH /memories/memory';
const IN_5_YEARS = '2032-01-10T09:00';

let api: FakeApi;

function setQuote(overrides: Partial<Quote>): void {
  api.routes[QUOTE_ROUTE] = ({ body }) => ({
    ...(body as object),
    range: 'long',
    creditKind: 'long',
    keepsCredit: false,
    refundedKind: 'short',
    ...overrides,
  });
}

function renderSheet() {
  const memory = buildScheduledMemory({ timeZone: 'Asia/Tokyo' });
  return renderWithProviders(<RescheduleSheet memory={memory} visible onDismiss={jest.fn()} />);
}

async function selectInFiveYears(): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name: /^In 5 years/ }));
}

async function pressWhenEnabled(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

beforeEach(() => {
  api = installFakeApi({
    'GET /credits': { short: 2, long: 3 },
    'GET /loved-ones': { items: [{ ...RECIPIENT, mobileE164: '+4915123456789' }] },
    'POST /schedule/options': {
      options: [{ kind: 'in_5_years', localDateTime: IN_5_YEARS, age: 8 }],
      earliest: '2027-01-10T13:10',
      latest: '2052-01-10T23:59',
    },
    [UPDATE_ROUTE]: buildScheduledMemory({ localDateTime: IN_5_YEARS }),
  });
  setQuote({});
});

test('an option shows the age on its date', async () => {
  await renderSheet();

  expect(await screen.findByRole('radio', { name: /^In 5 years, .*2032 · age 8$/ })).toBeVisible();
});

test('the summary says who receives the memory and how', async () => {
  await renderSheet();

  expect(await screen.findByText('Goes to Mia by email and text message.')).toBeVisible();
});

test('a credit swap is explained before the move', async () => {
  await renderSheet();

  await selectInFiveYears();

  expect(await screen.findByText('Uses 1 of your 3 long-range credits')).toBeVisible();
  expect(screen.getByText(/short-range credit that it holds now comes back/)).toBeVisible();
});

test('a swap says when the held credit has expired', async () => {
  setQuote({ refundedKind: undefined });
  await renderSheet();

  await selectInFiveYears();

  expect(await screen.findByText(/has expired and doesn’t come back/)).toBeVisible();
});

test('a memory is moved in the zone that it was scheduled in', async () => {
  await renderSheet();
  await selectInFiveYears();

  await pressWhenEnabled('Move to this date');

  await screen.findByText(/^Moved to/);
  expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([
    { body: { localDateTime: IN_5_YEARS, timeZone: 'Asia/Tokyo' } },
  ]);
});

test('without a fitting credit the Store opens and names the missing kind', async () => {
  setQuote({ creditKind: null, refundedKind: undefined });
  const { getCurrentRoute } = await renderSheet();
  await selectInFiveYears();

  await pressWhenEnabled('Continue to the Store');

  expect(getCurrentRoute()).toMatchObject({ name: 'StoreModal', params: { missingKind: 'long' } });
});

test('without a fitting credit the held one is not called expired', async () => {
  setQuote({ creditKind: null, refundedKind: undefined });
  await renderSheet();

  await selectInFiveYears();

  await screen.findByText('Needs a long-range credit');
  expect(screen.queryByText(/has expired/)).toBeNull();
});

test('a 402 from the move opens the Store', async () => {
  api.routes[UPDATE_ROUTE] = createProblem(402, 'credit_required', { creditKind: 'long' });
  const { getCurrentRoute } = await renderSheet();
  await selectInFiveYears();

  await pressWhenEnabled('Move to this date');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('StoreModal'));
});

test('a refused date cannot be confirmed', async () => {
  await renderSheet();
  fireEvent.press(await screen.findByRole('radio', { name: /^Pick a date/ }));
  api.routes[QUOTE_ROUTE] = createProblem(422, 'date_too_soon');

  fireEvent.changeText(screen.getByLabelText('Date'), '2027-01-10');

  expect(await screen.findByText('Pick a time at least 10 minutes from now.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Move to this date' })).toBeDisabled();
});

test('a time in a daylight-saving gap shows when it really arrives', async () => {
  setQuote({ localDateTime: '2028-03-26T03:30' });

  await renderSheet();

  expect(await screen.findByText(/The clocks go forward .* 0?3:30/)).toBeVisible();
});

test('offline, the sheet says to try again', async () => {
  api.routes['POST /schedule/options'] = OFFLINE;

  await renderSheet();

  expect(await screen.findByText("You're offline — try again.")).toBeVisible();
});
