import { MIN_TOUCH_TARGET, radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Credits, Quote } from '../../api/types';
import { Card, DateStamp, Hint, Pill, Skeleton, Text, Touchable } from '../../components';
import { formatDate, formatTime, formatTimeZone } from '../../i18n/format';
import type { Schedule } from '../drafts/draft';
import { describeCredit } from './describeSchedule';

const PILL_HEIGHT = 24;

interface ScheduleSummaryProps {
  schedule: Schedule;
  /** Undefined while the quote loads, and when the date is refused. */
  quote: Quote | undefined;
  isLoading: boolean;
  credits: Credits | undefined;
  /** Without it the Change link is hidden. */
  onChangeTime?: () => void;
}

export function ScheduleSummary({
  schedule,
  quote,
  isLoading,
  credits,
  onChangeTime,
}: ScheduleSummaryProps): ReactElement {
  const { t } = useTranslation('schedule');
  const localDateTime = quote?.localDateTime ?? schedule.localDateTime;
  const time = formatTime(localDateTime);

  return (
    <>
      <Card style={styles.card}>
        <DateStamp localDateTime={localDateTime} range={quote?.range} />
        <View aria-live="polite" style={styles.details}>
          <Text variant="cardTitle">{formatDate(localDateTime, 'full')}</Text>
          <View style={styles.timeRow}>
            <Text variant="caption" color="textMuted">
              {t('summary.time', { time, zone: formatTimeZone(schedule.timeZone) })}
            </Text>
            {onChangeTime && (
              <Touchable
                role="button"
                label={t('summary.changeLabel')}
                onPress={onChangeTime}
                style={styles.link}
              >
                <Text variant="label" color="primary">
                  {t('summary.change')}
                </Text>
              </Touchable>
            )}
          </View>
          {quote && (
            <Pill
              icon="ticket-outline"
              tone={(quote.creditKind ?? quote.range) === 'long' ? 'accent' : 'primary'}
              label={describeCredit(quote, credits)}
            />
          )}
          {isLoading && <Skeleton width="80%" height={PILL_HEIGHT} radius={radii.pill} />}
        </View>
      </Card>
      {localDateTime !== schedule.localDateTime && (
        <Hint icon="time-outline" message={t('summary.clockChange', { time })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md + 2 },
  details: { flex: 1, gap: spacing.xs },
  timeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  // The negative margin keeps the touch target without making the line taller.
  link: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, marginVertical: -spacing.md },
});
