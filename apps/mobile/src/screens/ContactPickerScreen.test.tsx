import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../test/render';
import type { DeviceContact, PermissionStatus } from '../services';
import { ContactPickerScreen } from './ContactPickerScreen';

const HENRI: DeviceContact = {
  id: 'henri',
  name: 'Henri',
  emails: ['henri@example.com'],
  phoneNumbers: [],
  birthday: { month: 12, day: 24 },
};

function renderPicker(initialStatus: PermissionStatus, getAll = async () => [HENRI]) {
  let status = initialStatus;
  const permissions = {
    getStatus: async () => status,
    request: jest.fn(async () => (status = 'granted' as const)),
    openSettings: async () => {
      status = 'granted';
    },
  };
  return renderScreen(ContactPickerScreen, {
    params: { draftId: 'draft' },
    services: { permissions, contacts: { getAll } },
  });
}

it('explains the permission before the system asks', async () => {
  const { services } = await renderPicker('undetermined');

  expect(await screen.findByText('Find them in your contacts')).toBeOnTheScreen();
  expect(services.permissions.request).not.toHaveBeenCalled();
});

it('lists the contacts after a blocked permission is granted in Settings', async () => {
  await renderPicker('denied');

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(await screen.findByText('Henri')).toBeOnTheScreen();
});

it('says that access is limited', async () => {
  await renderPicker('limited');

  expect(await screen.findByText(/shared only some contacts/)).toBeOnTheScreen();
});

it('explains a failure to read the contacts', async () => {
  await renderPicker('granted', () => Promise.reject(new Error('read failed')));

  expect(await screen.findByText(/couldn’t read your contacts/)).toBeOnTheScreen();
});

it('opens the form with the picked contact and the draft id', async () => {
  const { getCurrentRoute } = await renderPicker('granted');

  await userEvent.press(await screen.findByRole('button', { name: /Henri/ }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'LovedOneEdit',
    params: {
      draftId: 'draft',
      prefill: { name: 'Henri', email: 'henri@example.com', birthday: { month: 12, day: 24 } },
    },
  });
});

it('renders only the first rows of 5,000 contacts', async () => {
  const contacts = Array.from({ length: 5000 }, (_, index) => ({ ...HENRI, id: String(index) }));

  await renderPicker('granted', async () => contacts);

  expect((await screen.findAllByText('Henri')).length).toBeLessThan(100);
});
