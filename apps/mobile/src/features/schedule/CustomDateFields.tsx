import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScheduleOptions } from '../../api/types';
import { Button, Row, RowGroup } from '../../components';
import { useServices } from '../../services';

interface CustomDateFieldsProps {
  localDateTime: string;
  bounds: Pick<ScheduleOptions, 'earliest' | 'latest'>;
  onChange(localDateTime: string): void;
  onShowOptions(): void;
}

export function CustomDateFields({
  localDateTime,
  bounds,
  onChange,
  onShowOptions,
}: CustomDateFieldsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { DateTimePicker } = useServices();
  const date = localDateTime.slice(0, 10);
  const time = localDateTime.slice(11);

  return (
    <View style={styles.fields}>
      <RowGroup>
        <Row
          icon="calendar-outline"
          title={t('custom.date')}
          trailing={
            <DateTimePicker
              mode="date"
              value={date}
              minimumDate={bounds.earliest.slice(0, 10)}
              maximumDate={bounds.latest.slice(0, 10)}
              accessibilityLabel={t('custom.date')}
              onChange={(nextDate) => onChange(`${nextDate}T${time}`)}
            />
          }
        />
        <Row
          icon="time-outline"
          title={t('custom.time')}
          trailing={
            <DateTimePicker
              mode="time"
              value={time}
              accessibilityLabel={t('custom.time')}
              onChange={(nextTime) => onChange(`${date}T${nextTime}`)}
            />
          }
        />
      </RowGroup>
      <Button
        compact
        variant="text"
        icon="grid-outline"
        label={t('custom.showOptions')}
        onPress={onShowOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
});
