import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderComposer } from '../../../test/composer';
import { createPickedPhotos, RECIPIENT } from '../../../test/drafts';
import { installFakeApi } from '../../../test/fakeApi';
import { buildMp4 } from '../../../test/media/mp4';
import type { MemoryServices } from '../../../test/services';
import { expireToast } from '../../components/toastStore';
import { DeviceError, type PickedFile } from '../../services';

async function pickPhotos(services: MemoryServices, files: PickedFile[]): Promise<void> {
  jest.mocked(services.mediaPicker.pick).mockResolvedValueOnce(files);
  await pressButton('Add photos');
}

async function renderWithPhotos(count: number) {
  const composer = await renderComposer();
  await pickPhotos(composer.services, createPickedPhotos(composer.services, count));
  await screen.findByText('Location removed on this phone');
  return composer;
}

async function recordFor({ recorder }: MemoryServices, durationMs: number): Promise<void> {
  await pressButton('Record your voice');
  await screen.findByRole('button', { name: 'Stop and keep' });
  await act(async () => recorder.listener?.onProgress({ durationMs, level: 0.5 }));
}

beforeEach(() => {
  installFakeApi({ 'GET /loved-ones': { items: [RECIPIENT] } });
});

describe('photos', () => {
  test('at the limit the picker does not open', async () => {
    const { services } = await renderWithPhotos(20);

    await pressButton('Add photos');

    expect(screen.getByText(/can hold up to 20 photos/)).toBeVisible();
    expect(services.mediaPicker.pick).toHaveBeenCalledTimes(1);
  });

  test('a photo that cannot be cleaned is refused, and the others are added', async () => {
    const { services, getDraft } = await renderComposer();
    const damagedFile = { uri: services.files.addTemporary(Uint8Array.of(1, 2, 3)) };

    await pickPhotos(services, [damagedFile, ...createPickedPhotos(services, 2)]);

    expect(await screen.findByText('One photo wasn’t added')).toBeOnTheScreen();
    expect(getDraft().media).toHaveLength(2);
  });

  test('a full device is explained', async () => {
    const { services } = await renderComposer();
    services.files.isFull = true;

    await pickPhotos(services, createPickedPhotos(services, 1));

    expect(await screen.findByText('Your phone is full')).toBeOnTheScreen();
  });

  test('undo puts a removed photo back at its position', async () => {
    const { getDraft } = await renderWithPhotos(3);
    const expected = getDraft().media;
    await pressButton('Remove photo 2');

    await pressButton('Undo');

    expect(getDraft().media).toEqual(expected);
  });

  test('the files of a removed photo are deleted when the undo expires', async () => {
    const { services } = await renderWithPhotos(1);
    await pressButton('Remove photo 1');
    expect(services.files.stored.size).toBe(2);

    await act(async () => expireToast());

    await waitFor(() => expect(services.files.stored.size).toBe(0));
  });

  test('a second tap opens no second picker while the first prepares its files', async () => {
    const { services } = await renderComposer();
    jest.mocked(services.mediaPicker.pick).mockReturnValue(new Promise(() => undefined));
    await pressButton('Add photos');

    await pressButton('Add photos');

    expect(services.mediaPicker.pick).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Getting your files ready…')).toBeVisible();
  });

  test('a photo whose file is gone is marked and can be removed', async () => {
    const { services, getDraft } = await renderWithPhotos(1);
    services.files.stored.clear();
    await pickPhotos(services, createPickedPhotos(services, 1));
    await screen.findByRole('img', { name: 'Missing file' });
    const expected = getDraft().media.slice(1);

    await pressButton('Remove it from the draft');

    expect(getDraft().media).toEqual(expected);
  });

  test('a screen reader can move a photo', async () => {
    const { getDraft } = await renderWithPhotos(3);
    const [first, second, third] = getDraft().media;

    fireEvent(screen.getByRole('button', { name: 'Photo 1 of 3' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveLater' },
    });

    await waitFor(() => expect(getDraft().media).toEqual([second, first, third]));
  });
});

test('a pick of 11 videos keeps 10 and says so', async () => {
  const { services, getDraft } = await renderComposer();
  const files = Array.from({ length: 11 }, () => ({
    uri: services.files.addTemporary(buildMp4()),
  }));
  jest.mocked(services.mediaPicker.pick).mockResolvedValue(files);

  await pressButton('Add a video');
  await pressButton(/Choose from your library/);

  expect(await screen.findByText(/up to 10 videos, so the last one wasn’t/)).toBeOnTheScreen();
  expect(getDraft().media).toHaveLength(10);
});

describe('voice', () => {
  test('the running total includes earlier recordings', async () => {
    const { services } = await renderComposer();
    await recordFor(services, 60_000);
    await pressButton('Stop and keep');
    await screen.findByText('1:00 of 15:00');

    await recordFor(services, 5_000);

    expect(screen.getByText('1:05 of 15:00 in this memory')).toBeVisible();
  });

  test('a recording stops the playback that the microphone would pick up', async () => {
    const { services } = await renderComposer();

    await recordFor(services, 1_000);

    expect(services.audioPlayer.stop).toHaveBeenCalled();
  });

  test('the screen stays on during a recording', async () => {
    const { services } = await renderComposer();

    await recordFor(services, 1_000);

    expect(services.wakeLock.holderCount).toBe(1);
  });

  test('an interrupted recording is kept', async () => {
    const { services } = await renderComposer();
    await recordFor(services, 12_000);

    await act(async () => services.recorder.listener?.onInterrupted());

    expect(await screen.findByText('0:12 of 15:00')).toBeVisible();
  });

  test('at 15:00 no further recording starts', async () => {
    const { services } = await renderComposer();
    await recordFor(services, 900_400);
    await screen.findByText(/That’s the full 15:00/);

    await pressButton('Record your voice');

    expect(screen.getByText(/up to 15 minutes of voice/)).toBeOnTheScreen();
    expect(services.recorder.listener).toBeUndefined();
  });

  test('a microphone that fails to start is explained', async () => {
    const { services } = await renderComposer();
    jest.spyOn(services.recorder, 'start').mockRejectedValue(new DeviceError('unavailable', ''));

    await pressButton('Record your voice');

    expect(await screen.findByText('That didn’t record')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test('the system prompt comes only after an explanation', async () => {
    const { services } = await renderComposer();
    jest.mocked(services.permissions.getStatus).mockResolvedValue('undetermined');
    await pressButton('Record your voice');
    await screen.findByText('Use the microphone?');
    expect(services.permissions.request).not.toHaveBeenCalled();

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Stop and keep' })).toBeVisible();
  });

  test('a denied camera leads to Settings', async () => {
    const { services } = await renderComposer();
    jest.mocked(services.permissions.getStatus).mockResolvedValue('denied');
    await pressButton('Take a photo');

    await pressButton('Open Settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
  });

  test('a denial that only the picker reports is explained too', async () => {
    const { services } = await renderComposer();
    jest
      .mocked(services.mediaPicker.pick)
      .mockRejectedValue(new DeviceError('permission_denied', ''));

    await pressButton('Take a photo');

    expect(await screen.findByText('The camera is turned off')).toBeOnTheScreen();
  });
});
