import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/render';
import { Button } from '../../components';
import type { AudioPlayer, Playback } from '../../services';
import { VoicePlayer } from './VoicePlayer';

function createPlayback() {
  return { pause: jest.fn(), resume: jest.fn(), seek: jest.fn(), stop: jest.fn() };
}

function PlayerScreen() {
  const navigation = useNavigation();
  return (
    <>
      <VoicePlayer uri="file:///a.m4a" durationSec={15} label="recording 1" />
      <Button label="Edit" onPress={() => navigation.navigate('Composer')} />
    </>
  );
}

async function startPlaying(play: AudioPlayer['play']) {
  await renderWithProviders(<PlayerScreen />, {
    services: { audioPlayer: { play, stop: jest.fn() } },
  });
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Play recording 1' }));
  });
}

test('a paused recording resumes without loading again', async () => {
  const playback = createPlayback();
  const play = jest.fn(async () => playback);
  await startPlaying(play);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Pause recording 1' }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Play recording 1' }));

  expect(playback.resume).toHaveBeenCalledTimes(1);
  expect(play).toHaveBeenCalledTimes(1);
});

test('a recording that finishes loading after unmount is stopped', async () => {
  const playback = createPlayback();
  let finishLoading: (loaded: Playback) => void = () => undefined;
  const loading = new Promise<Playback>((resolve) => (finishLoading = resolve));
  await startPlaying(() => loading);

  await screen.unmountAsync();
  finishLoading(playback);
  await new Promise<void>((resolve) => setImmediate(resolve));

  expect(playback.stop).toHaveBeenCalledTimes(1);
});

test('a recording stops when another screen covers it', async () => {
  const playback = createPlayback();
  await startPlaying(async () => playback);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Edit' }));

  expect(playback.stop).toHaveBeenCalledTimes(1);
});

test('a recording that cannot be loaded says so', async () => {
  await startPlaying(() => Promise.reject(new Error('load failed')));

  expect(await screen.findByText(/This recording didn’t load/)).toBeOnTheScreen();
});

test('a screen reader seeks no further than the end', async () => {
  const playback = createPlayback();
  await startPlaying(async () => playback);
  const track = screen.getByLabelText('Position in recording 1');
  const event = { nativeEvent: { actionName: 'increment' } };

  await fireEventAsync(track, 'accessibilityAction', event);
  await fireEventAsync(track, 'accessibilityAction', event);

  expect(playback.seek.mock.calls).toEqual([[10_000], [15_000]]);
});
