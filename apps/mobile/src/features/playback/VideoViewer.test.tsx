import { renderWithProviders } from '../../../test/render';
import { VideoViewer } from './VideoViewer';

test('opening a video stops the recording that is playing', async () => {
  const { services } = await renderWithProviders(
    <VideoViewer uri="file:///a.mp4" onClose={jest.fn()} />,
  );

  expect(services.audioPlayer.stop).toHaveBeenCalled();
});
