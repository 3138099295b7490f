import { createSoundMock } from '../../../test/native/libraries';
import { createNativeAudioPlayer } from './audioPlayer';

const mockCreateSound = jest.fn();

jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockCreateSound() }));

function play(player = createNativeAudioPlayer(), sound = createSoundMock()) {
  mockCreateSound.mockReturnValueOnce(sound);
  const listener = { onProgress: jest.fn(), onEnd: jest.fn() };
  return { sound, listener, playback: player.play('file:///voice.m4a', listener) };
}

test('reports the position', async () => {
  const { sound, listener, playback } = play();
  await playback;

  sound.addPlayBackListener.mock.lastCall?.[0]({ currentPosition: 1_200, duration: 9_000 });

  expect(listener.onProgress).toHaveBeenCalledWith(1_200);
});

test('ends once when the audio finishes and is then stopped', async () => {
  const { sound, listener, playback } = play();
  const controls = await playback;

  sound.addPlaybackEndListener.mock.lastCall?.[0]();
  await controls.stop();

  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test('a second playback stops the first, even while that is loading', async () => {
  const player = createNativeAudioPlayer();
  const first = play(player);

  await Promise.all([play(player).playback, first.playback]);
  await new Promise((resolve) => setImmediate(resolve));

  expect(first.listener.onEnd).toHaveBeenCalledTimes(1);
  expect(first.sound.stopPlayer).toHaveBeenCalledTimes(1);
});

test('stopping the player ends its current playback', async () => {
  const player = createNativeAudioPlayer();
  const { listener, playback } = play(player);
  await playback;

  await player.stop();

  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test('a file that cannot be loaded rejects without ending', async () => {
  const sound = createSoundMock();
  sound.startPlayer.mockRejectedValue(new Error('MediaPlayer error'));

  const { listener, playback } = play(undefined, sound);

  await expect(playback).rejects.toThrow('MediaPlayer error');
  expect(listener.onEnd).not.toHaveBeenCalled();
});

test('a player that Android released after an error ends at the next control', async () => {
  const { sound, listener, playback } = play();
  sound.pausePlayer.mockRejectedValue(new Error('No player instance'));

  await (await playback).pause();

  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});
