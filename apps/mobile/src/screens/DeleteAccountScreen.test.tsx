import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { installFakeApi } from '../../test/fakeApi';
import { buildUser } from '../../test/memoryFixtures';
import { renderScreen, TESTED_ROUTE } from '../../test/render';
import type { DeletionSummary } from '../api/types';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const SUMMARY: DeletionSummary = {
  scheduledCount: 1,
  deliveredCount: 0,
  lovedOneCount: 1,
  creditCount: 2,
  hasActivePlan: false,
};

test('Android’s back button returns from the code to the choices', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  installFakeApi({
    'GET /me': buildUser(),
    'GET /me/deletion': SUMMARY,
    'POST /me/deletion/code': { resendAfterSec: 0 },
  });
  const { getCurrentRoute } = await renderScreen(DeleteAccountScreen);
  await userEvent.press(await screen.findByRole('button', { name: 'Email me a code to confirm' }));
  await screen.findByText('Check your email');
  const handleBackPress = addEventListener.mock.lastCall?.[1];

  await act(async () => handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.getByRole('button', { name: 'Enter the code' })).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe(TESTED_ROUTE);
});
