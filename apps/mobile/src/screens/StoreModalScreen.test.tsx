import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBilling } from '../../dev/billing.fake';
import { installFakeApi } from '../../test/fakeApi';
import { buildCredits } from '../../test/memoryFixtures';
import { PREVIOUS_ROUTE, renderScreen, TESTED_ROUTE } from '../../test/render';
import { unavailableBilling } from '../services/native/billing';
import { StoreModalScreen } from './StoreModalScreen';

const params = { missingKind: 'long' };

test('a purchase that covers the date goes back to the memory', async () => {
  installFakeApi({
    'GET /credits': buildCredits(),
    'POST /entitlements/verify': buildCredits({ long: 60, entitlement: { plan: 'yearly' } }),
  });
  const { getCurrentRoute } = await renderScreen(StoreModalScreen, { params });

  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Yearly' }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE));
});

test('a restore that adds no long credit stays in the Store', async () => {
  installFakeApi({ 'GET /credits': buildCredits(), 'POST /entitlements/verify': buildCredits() });
  const billing = createFakeBilling();
  await billing.purchase('app.yearpost.single');
  const { getCurrentRoute } = await renderScreen(StoreModalScreen, {
    params,
    services: { billing },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Restore purchases' }));

  expect(await screen.findByText('Purchases restored')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe(TESTED_ROUTE);
});

test('the active plan is not offered again', async () => {
  installFakeApi({ 'GET /credits': buildCredits({ entitlement: { plan: 'monthly' } }) });

  await renderScreen(StoreModalScreen, { params });

  expect(await screen.findByText('Monthly plan')).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: /^Single memory/ })).toBeChecked();
  expect(screen.queryByRole('radio', { name: /^Monthly/ })).toBeNull();
});

test('the release app says that purchases are not available yet', async () => {
  installFakeApi({ 'GET /credits': buildCredits() });

  await renderScreen(StoreModalScreen, { params, services: { billing: unavailableBilling } });

  expect(await screen.findByText('Purchases are not available yet')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
