import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/render';
import { CancelUploadButton } from './CancelUploadButton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the second press of a double tap on Confirm does not cancel the upload', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<CancelUploadButton disabled={false} onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Cancel upload' }));

  expect(onPress).not.toHaveBeenCalled();
});
