import { render, screen } from '@testing-library/react-native';

import { NativeVideoPlayer } from './NativeVideoPlayer';

jest.mock('react-native-video', () => ({
  __esModule: true,
  default: 'Video',
  ViewType: { TEXTURE: 0, SURFACE: 1 },
}));

test.each([
  ['player', { paused: false, controls: true, ignoreSilentSwitch: 'ignore' }],
  ['still', { paused: true, controls: false, muted: true }],
] as const)('the mode %s sets %j', (mode, expected) => {
  render(<NativeVideoPlayer uri="file:///a.mp4" mode={mode} accessibilityLabel="Video" />);

  expect(screen.getByLabelText('Video').props).toMatchObject(expected);
});

describe('a still', () => {
  function renderStill() {
    render(<NativeVideoPlayer uri="file:///a.mp4" mode="still" accessibilityLabel="Video" />);
    return screen.getByLabelText('Video').props;
  }

  test('leaves the audio session to the recorder', () => {
    expect(renderStill().disableAudioSessionManagement).toBe(true);
  });

  test('buffers less than a second', () => {
    expect(renderStill().source.bufferConfig.maxBufferMs).toBeLessThan(1_000);
  });
});
