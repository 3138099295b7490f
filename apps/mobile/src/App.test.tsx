import { renderAsync, screen, userEvent } from '@testing-library/react-native';

import { createMemoryServices } from '../test/services';
import { App } from './App';
import * as legalLinks from './features/auth/LegalLinks';

afterEach(() => jest.restoreAllMocks());

it('opens on the welcome screen when no session is stored', async () => {
  await renderAsync(<App services={createMemoryServices()} />);

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});

it('recovers from a render error through the crash screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const failingComponent = jest.spyOn(legalLinks, 'LegalLinks').mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderAsync(<App services={createMemoryServices()} />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  failingComponent.mockRestore();

  await userEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});
