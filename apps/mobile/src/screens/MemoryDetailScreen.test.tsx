import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProblem, installFakeApi, OFFLINE } from '../../test/fakeApi';
import { buildCredits, buildDelivery, buildMemory } from '../../test/memoryFixtures';
import { renderScreen, TESTED_ROUTE } from '../../test/render';
import type { Memory } from '../api/types';
import { createBody } from '../features/drafts/body';
import { MemoryDetailScreen } from './MemoryDetailScreen';

const MEMORY_ROUTE = 'GET /memories/memory-1';
const FORWARD_ROUTE = 'POST /memories/memory-1/forward';
const HELD = { status: 'delivered', editableForSec: 0, canForward: true } as const;

async function renderMemory(overrides: Partial<Memory> = {}) {
  const api = installFakeApi({
    [MEMORY_ROUTE]: buildMemory(overrides),
    'GET /loved-ones': { items: [] },
    'GET /credits': buildCredits(),
  });
  const result = await renderScreen(MemoryDetailScreen, { params: { memoryId: 'memory-1' } });
  await screen.findByText('A year in your new home');
  return { api, ...result };
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function forwardTo(address: string) {
  await pressButton('Pass it on');
  fireEvent.changeText(await screen.findByLabelText('Email or mobile number'), address);
  await pressButton('Send to Oma Lise');
}

beforeEach(() => jest.useFakeTimers());

test('an open memory locks when its last 5 minutes begin', async () => {
  const { api } = await renderMemory({ editableForSec: 60 });
  api.routes[MEMORY_ROUTE] = buildMemory({ editableForSec: 0 });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await screen.findByText('Sealed for delivery')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('cancelling says beforehand that an expired credit does not come back', async () => {
  await renderMemory({ isRefundable: false });

  await pressButton('More actions');
  await pressButton('Cancel this memory');

  expect(await screen.findByText(/has expired, so it won’t come back/)).toBeOnTheScreen();
});

test('a refused cancel stays on the memory and says why', async () => {
  const { api, getCurrentRoute } = await renderMemory();
  api.routes['DELETE /memories/memory-1'] = createProblem(409, 'memory_already_sent');

  await pressButton('More actions');
  await pressButton('Cancel this memory');
  await pressButton('Cancel and keep as a draft');

  expect(await screen.findByText('This memory has already been sent.')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe(TESTED_ROUTE);
});

test('a long text is shown whole after "Read all"', async () => {
  await renderMemory({ body: { ...createBody(`${'Dear Oma. '.repeat(100)}\nThe last line.`) } });
  expect(screen.queryByText(/The last line/)).toBeNull();

  await pressButton('Read all');

  expect(screen.getByText('The last line.')).toBeOnTheScreen();
});

test('a delayed email shows its reason and the next try', async () => {
  const delivery = buildDelivery({
    status: 'queued',
    lastError: 'mailbox_full',
    nextAttemptAt: '2027-07-10T07:05:00Z',
  });

  await renderMemory({ status: 'delivering', editableForSec: 0, deliveries: [delivery] });

  expect(screen.getByText(/The mailbox is full\.\s+Next try/)).toBeOnTheScreen();
});

test('a failed email that is retried daily says so in the log', async () => {
  const delivery = buildDelivery({
    status: 'failed',
    lastError: 'service_unavailable',
    nextAttemptAt: '2027-07-11T07:00:00Z',
  });

  await renderMemory({ status: 'failed', editableForSec: 0, deliveries: [delivery] });

  expect(screen.getByText(/We keep trying once a day\. Next try/)).toBeOnTheScreen();
});

test('a cancel in flight cannot be dismissed', async () => {
  const { api } = await renderMemory();
  api.routes['DELETE /memories/memory-1'] = () => new Promise(() => undefined);
  await pressButton('More actions');
  await pressButton('Cancel this memory');

  await pressButton('Cancel and delete it');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Leave it scheduled' })).toBeDisabled(),
  );
});

test('a failed memory of a removed loved one offers its link', async () => {
  const deliveries = [buildDelivery({ status: 'bounced', lastError: 'address_rejected' })];
  const { getCurrentRoute } = await renderMemory({ status: 'failed', deliveries });
  await screen.findByText(/no longer among your loved ones/);

  await pressButton('Share the link yourself');

  expect(getCurrentRoute()?.name).toBe('ShareLink');
});

test('a forward to a number in national format is sent in E.164', async () => {
  const { api } = await renderMemory(HELD);
  api.routes[FORWARD_ROUTE] = buildMemory(HELD);

  await forwardTo('07400 123456');

  await screen.findByText('On its way to Oma Lise.');
  expect(api.getRequests(FORWARD_ROUTE)[0]?.body).toMatchObject({ to: '+447400123456' });
});

test('a retried forward repeats its id', async () => {
  const { api } = await renderMemory(HELD);
  api.routes[FORWARD_ROUTE] = OFFLINE;
  await forwardTo('mia@example.com');
  await screen.findByText("You're offline — try again.");

  await pressButton('Send to Oma Lise');

  await waitFor(() => expect(api.getRequests(FORWARD_ROUTE)).toHaveLength(2));
  const [first, second] = api.getRequests(FORWARD_ROUTE);
  expect(second?.body).toEqual(first?.body);
});
