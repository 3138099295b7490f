import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createProblem, installFakeApi, OFFLINE, type Routes } from '../../test/fakeApi';
import { PREVIOUS_ROUTE, renderScreen, TESTED_ROUTE } from '../../test/render';
import type { LovedOne } from '../api/types';
import { LovedOneEditScreen } from './LovedOneEditScreen';

const SAVE_ROUTE = 'PUT /loved-ones/mia';
const JONAS = { id: 'jonas', name: 'Jonas', email: 'jonas@example.com', isSender: false };
const MIA: LovedOne = {
  id: 'mia',
  name: 'Mia',
  noDirectContact: true,
  trustedContacts: [JONAS],
  scheduledCount: 0,
  heldCount: 0,
  needsDetailsCheck: false,
};

async function renderForm(overrides: Partial<LovedOne> = {}, routes: Routes = {}) {
  const lovedOne = { ...MIA, ...overrides };
  const api = installFakeApi({
    'GET /me': { displayName: 'Anna', email: 'anna@example.com' },
    'GET /loved-ones': { items: [lovedOne] },
    [SAVE_ROUTE]: lovedOne,
    ...routes,
  });
  const result = await renderScreen(LovedOneEditScreen, { params: { lovedOneId: 'mia' } });
  await screen.findByDisplayValue('Mia');
  return { api, ...result };
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('asks before leaving with unsaved changes', async () => {
  const { getCurrentRoute } = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Relationship'), 'Daughter');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe(TESTED_ROUTE);
});

it('leaves after the changes are discarded', async () => {
  const { getCurrentRoute } = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Relationship'), 'Daughter');
  await pressButton('Back');

  await pressButton('Discard');

  expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE);
});

it('leaves without asking when nothing changed', async () => {
  const { getCurrentRoute } = await renderForm();

  await pressButton('Back');

  expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE);
});

it('keeps typed text after a failed save', async () => {
  await renderForm({}, { [SAVE_ROUTE]: OFFLINE });
  fireEvent.changeText(screen.getByLabelText('Relationship'), 'Daughter');

  await pressButton('Save');

  expect(await screen.findByText("You're offline — try again.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Daughter')).toBeOnTheScreen();
});

it('names the trusted contact that the server refused', async () => {
  const errors = [{ field: 'trustedContacts.0.email', code: 'invalid' as const }];
  await renderForm({}, { [SAVE_ROUTE]: createProblem(422, 'validation_failed', { errors }) });

  await pressButton('Save');

  expect(await screen.findByText(/^Jonas: This doesn’t look right/)).toBeOnTheScreen();
});

it('does not save after the last trusted contact is removed', async () => {
  const { api } = await renderForm();
  await pressButton(/^Jonas/);
  await pressButton('Remove trusted contact');

  await pressButton('Save');

  expect(await screen.findByText('Add at least one trusted contact.')).toBeOnTheScreen();
  expect(api.getRequests(SAVE_ROUTE)).toEqual([]);
});

it('offers no third trusted contact', async () => {
  await renderForm();

  await pressButton(/^Add myself/);

  expect(screen.queryByRole('button', { name: 'Add someone else' })).toBeNull();
});

it('suggests a second trusted contact when the sender is the only one', async () => {
  await renderForm({
    trustedContacts: [{ id: 'anna', name: 'Anna', email: 'anna@example.com', isSender: true }],
  });

  expect(screen.getByText('Add a second person?')).toBeOnTheScreen();
});

it('keeps the trusted contacts when the switch is turned off and on', async () => {
  await renderForm();

  await userEvent.press(screen.getByRole('switch'));
  await userEvent.press(screen.getByRole('switch'));

  expect(screen.getByText('jonas@example.com')).toBeOnTheScreen();
});

it('clears the missing-address error when a mobile is typed', async () => {
  await renderForm();
  await userEvent.press(screen.getByRole('switch'));
  await pressButton('Save');
  await screen.findByText('Add an email address or a mobile number.');

  fireEvent.changeText(screen.getByLabelText('Mobile'), '07400 123456');

  await waitFor(() =>
    expect(screen.queryByText('Add an email address or a mobile number.')).not.toBeOnTheScreen(),
  );
});

it('asks before a trusted contact’s typed details are dismissed', async () => {
  await renderForm();
  await pressButton('Add someone else');
  fireEvent.changeText(screen.getByLabelText('Email'), 'lise@example.com');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('does not offer an introduction again when a save changes no trusted contact', async () => {
  const { getCurrentRoute } = await renderForm();

  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE));
});

it('introduces a saved trusted contact', async () => {
  const { api } = await renderForm();
  const introduced = {
    ...MIA,
    trustedContacts: [{ ...JONAS, introducedAt: '2027-01-10T12:00:00Z' }],
  };
  api.routes['POST /loved-ones/mia/trusted-contacts/jonas/introduce'] = () => {
    api.routes['GET /loved-ones'] = { items: [introduced] };
    return introduced;
  };
  await pressButton('Let them know: Jonas');

  await pressButton('Send the message');

  expect(await screen.findByText(/^Told on/)).toBeOnTheScreen();
});

it('keeps offering held memories after the loved one got an address', async () => {
  await renderForm({
    noDirectContact: false,
    trustedContacts: [],
    email: 'mia@example.com',
    heldCount: 2,
  });

  await pressButton('Pass on to Mia');

  expect(screen.getByText(/We’ll send them to mia@example.com/)).toBeOnTheScreen();
});

it('shows the blocked state when the server refuses a deletion', async () => {
  await renderForm({}, { 'DELETE /loved-ones/mia': createProblem(409, 'loved_one_has_memories') });
  await pressButton('Delete loved one');

  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'See the memories' })).toBeOnTheScreen();
});

it('explains that a loved one no longer exists', async () => {
  installFakeApi({ 'GET /loved-ones': { items: [] } });

  await renderScreen(LovedOneEditScreen, { params: { lovedOneId: 'mia' } });

  expect(await screen.findByText('This loved one has been removed')).toBeOnTheScreen();
});

it('asks before closing the birthday sheet with a half-typed date', async () => {
  await renderForm();
  await pressButton(/^Birthday/);
  fireEvent.changeText(await screen.findByLabelText('Day'), '3');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
