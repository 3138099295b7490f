import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '../../../test/render';
import type { DateTimePickerProps } from '../dateTimePicker';
import { NativeDateTimePicker } from './NativeDateTimePicker';

const mockOpenDialog = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: (options: object) => mockOpenDialog(options) },
}));

afterEach(() => {
  Platform.OS = 'ios';
});

async function renderPicker(props: Omit<DateTimePickerProps, 'accessibilityLabel' | 'onChange'>) {
  const onChange = jest.fn();
  await renderWithProviders(
    <NativeDateTimePicker {...props} accessibilityLabel="When" onChange={onChange} />,
  );
  return onChange;
}

test('a time is shown in UTC, where no daylight saving rule applies', async () => {
  await renderPicker({ mode: 'time', value: '02:30' });

  expect(screen.getByLabelText('When').props).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2001-01-01T02:30:00Z'),
  });
});

test.each([
  ['date', '2027-01-10', '2051-03-26'],
  ['time', '09:00', '02:30'],
] as const)('a picked %s is reported as wall-clock text', async (mode, value, expected) => {
  const onChange = await renderPicker({ mode, value });

  fireEvent(screen.getByLabelText('When'), 'valueChange', {}, new Date('2051-03-26T02:30:00Z'));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('on Android a button opens a dialog whose bounds include both days', async () => {
  Platform.OS = 'android';
  await renderPicker({
    mode: 'date',
    value: '2030-05-01',
    minimumDate: '2027-01-10',
    maximumDate: '2052-01-10',
  });

  fireEvent.press(screen.getByRole('button', { name: /^When, .*2030/ }));

  expect(mockOpenDialog.mock.lastCall[0]).toMatchObject({
    mode: 'date',
    minimumDate: new Date('2027-01-10T00:00:00Z'),
    maximumDate: new Date('2052-01-10T23:59:00Z'),
  });
});
