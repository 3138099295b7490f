import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { pressButton, renderComposer } from '../../test/composer';
import { buildScheduledMemory, createPickedPhotos, RECIPIENT } from '../../test/drafts';
import { installFakeApi, OFFLINE, type FakeApi } from '../../test/fakeApi';
import { PREVIOUS_ROUTE, renderScreen, TESTED_ROUTE } from '../../test/render';
import * as photoGridModule from '../features/composer/PhotoGrid';
import { getBodyText } from '../features/drafts/body';
import { DeviceError } from '../services';
import { ComposerScreen } from './ComposerScreen';

const MEMORY_ROUTE = 'GET /memories/memory';
let api: FakeApi;

function typeTitle(title: string): void {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

beforeEach(() => {
  api = installFakeApi({
    'GET /loved-ones': { items: [RECIPIENT] },
    [MEMORY_ROUTE]: buildScheduledMemory(),
  });
});

describe('writing', () => {
  test('a keystroke does not render the media grid again', async () => {
    const renderGrid = jest.spyOn(photoGridModule, 'PhotoGrid');
    const { services } = await renderComposer();
    await screen.findByRole('button', { name: /^To Mia/ });
    jest.mocked(services.mediaPicker.pick).mockResolvedValue(createPickedPhotos(services, 2));
    await pressButton('Add photos');
    await screen.findByText('Location removed on this phone');
    await screen.findByText('Draft saved');
    const expectedRenderCount = renderGrid.mock.calls.length;

    typeTitle('B');
    fireEvent(screen.getByLabelText('Your words'), 'focus');
    fireEvent.changeText(screen.getByLabelText('Your words'), 'D');
    await screen.findByText('Draft saved');

    expect(expectedRenderCount).toBeGreaterThan(0);
    expect(renderGrid).toHaveBeenCalledTimes(expectedRenderCount);
    renderGrid.mockRestore();
  });

  test('a prompt starts the text', async () => {
    const { getDraft } = await renderComposer();

    await pressButton('A hope for you');

    expect(getBodyText(getDraft().body)).toBe('By the time you read this, I hope ');
    expect(screen.queryByText('Not sure how to start?')).toBeNull();
  });

  test('the toolbar shows which formats are active', async () => {
    await renderComposer();
    fireEvent(screen.getByLabelText('Your words'), 'focus');

    fireEvent.press(screen.getByRole('checkbox', { name: 'Bold' }));

    expect(screen.getByRole('checkbox', { name: 'Bold' })).toBeChecked();
  });

  test('leaving the app saves without waiting for the autosave', async () => {
    const { services } = await renderComposer();
    const appStateListeners = jest.mocked(AppState.addEventListener).mock.calls;
    typeTitle('Boots');

    await act(async () => appStateListeners.forEach(([, listener]) => listener('background')));

    expect(await services.storage.getAllKeys()).toHaveLength(1);
  });

  test('a failed save is shown', async () => {
    const { services } = await renderComposer();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new DeviceError('storage_full', ''));

    typeTitle('Boots');

    expect(await screen.findByText(/no room left on this phone/)).toBeVisible();
  });
});

describe('before scheduling', () => {
  test('a title is required', async () => {
    await renderComposer();
    typeTitle('   ');

    await pressButton('Schedule');

    expect(screen.getByText('Give your memory a title.')).toBeVisible();
  });

  test('a title of 120 emoji is accepted', async () => {
    await renderComposer();
    typeTitle('😀'.repeat(120));

    await pressButton('Schedule');

    expect(await screen.findByText('When should Mia get it?')).toBeVisible();
  });

  test('a title of 121 characters is refused and not cut', async () => {
    const { getDraft } = await renderComposer();

    typeTitle('a'.repeat(121));

    expect(screen.getByText('Use at most 120 characters. This title has 121.')).toBeVisible();
    expect(getDraft().title).toHaveLength(121);
  });

  test('a recipient who was deleted must be replaced', async () => {
    const { queryClient } = await renderComposer({ lovedOneId: 'deleted' });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    typeTitle('Boots');

    await pressButton('Schedule');

    expect(await screen.findByText('Who is it for?')).toBeVisible();
  });
});

describe('editing a scheduled memory', () => {
  test('closing without a change leaves no draft', async () => {
    const { services, getCurrentRoute } = await renderComposer({ memoryId: 'memory' });

    await pressButton('Close');

    expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE);
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  test('closing after a change asks whether to save it', async () => {
    const { getCurrentRoute } = await renderComposer({ memoryId: 'memory' });
    typeTitle('Changed');

    await pressButton('Close');

    expect(screen.getByText('Save your changes?')).toBeVisible();
    expect(getCurrentRoute()?.name).toBe(TESTED_ROUTE);
  });

  test('changes can be left for later', async () => {
    const { getDraft, getCurrentRoute } = await renderComposer({ memoryId: 'memory' });
    typeTitle('Changed');
    await pressButton('Close');

    await pressButton(/Finish later/);

    expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE);
    expect(getDraft().title).toBe('Changed');
  });

  test('a locked memory says that it cannot be changed', async () => {
    api.routes[MEMORY_ROUTE] = buildScheduledMemory({ editableForSec: 0 });

    await renderComposer({ memoryId: 'memory' });

    expect(await screen.findByText('This memory can’t be changed any more')).toBeVisible();
  });

  test('offline, the screen offers to try again', async () => {
    api.routes[MEMORY_ROUTE] = OFFLINE;

    await renderScreen(ComposerScreen, { params: { memoryId: 'memory' } });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  });
});

test('a draft that is gone leads back', async () => {
  const { getCurrentRoute } = await renderScreen(ComposerScreen, { params: { draftId: 'gone' } });

  await pressButton('Back to your memories');

  expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE);
});
