import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '../../components';
import { formatDate, formatTime } from '../../i18n/format';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../dateTimePicker';

/** Wall-clock values travel as UTC, so that no daylight saving rule can shift them. */
const TIME_ZONE = 'UTC';
const DATE_OF_TIME_VALUES = '2001-01-01';
const TIME_OF_DATE_VALUES = '12:00';

const toInstant = (localDateTime: string): Date => new Date(`${localDateTime}:00Z`);

/** iOS has an inline control. Android has only dialogs, which a button opens. */
export function NativeDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isDate = mode === 'date';
  const localDateTime = isDate
    ? `${value}T${TIME_OF_DATE_VALUES}`
    : `${DATE_OF_TIME_VALUES}T${value}`;
  const options = {
    mode,
    value: toInstant(localDateTime),
    timeZoneName: TIME_ZONE,
    minimumDate: isDate && minimumDate ? toInstant(`${minimumDate}T00:00`) : undefined,
    maximumDate: isDate && maximumDate ? toInstant(`${maximumDate}T23:59`) : undefined,
    onValueChange(_event: unknown, instant: Date): void {
      const text = instant.toISOString();
      onChange(isDate ? text.slice(0, 10) : text.slice(11, 16));
    },
  };

  if (Platform.OS === 'ios') {
    return (
      <SystemPicker
        {...options}
        display="compact"
        accessibilityLabel={accessibilityLabel}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
      />
    );
  }
  const label = isDate ? formatDate(localDateTime, 'medium') : formatTime(localDateTime);
  return (
    <Button
      label={label}
      accessibilityLabel={`${accessibilityLabel}, ${label}`}
      icon={isDate ? 'calendar-outline' : 'time-outline'}
      variant="tonal"
      compact
      onPress={() => DateTimePickerAndroid.open(options)}
    />
  );
}
