import { radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScheduleOption } from '../../api/types';
import { Card, Skeleton, Text, useIsNarrow } from '../../components';
import { formatDate } from '../../i18n/format';
import { describeOption } from './describeSchedule';

const OPTION_HEIGHT = 60;
const SKELETON_COUNT = 6;

interface OptionCardProps {
  title: string;
  detail: string;
  isSelected: boolean;
  onPress(): void;
}

function OptionCard({ title, detail, isSelected, onPress }: OptionCardProps): ReactElement {
  const isCompact = useIsNarrow();
  return (
    <Card
      label={`${title}, ${detail}`}
      selected={isSelected}
      onPress={onPress}
      style={[styles.cell, styles.card, isCompact && styles.compactCard]}
    >
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="footnote" color="textMuted" style={isCompact && styles.compactDetail}>
        {detail}
      </Text>
    </Card>
  );
}

interface OptionGridProps {
  options: ScheduleOption[];
  localDateTime: string;
  /** Decides between options on the same day. */
  preferredKind: ScheduleOption['kind'] | undefined;
  onSelect(option: ScheduleOption): void;
  onSelectCustom(): void;
}

export function OptionGrid({
  options,
  localDateTime,
  preferredKind,
  onSelect,
  onSelectCustom,
}: OptionGridProps): ReactElement {
  const { t } = useTranslation('schedule');
  const matches = options.filter(
    (option) => option.localDateTime.slice(0, 10) === localDateTime.slice(0, 10),
  );
  const selectedOption = matches.find(({ kind }) => kind === preferredKind) ?? matches[0];

  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map((option) => (
        <OptionCard
          key={option.kind}
          title={t(`option.${option.kind}`)}
          detail={describeOption(option)}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
      <OptionCard
        title={t('option.custom')}
        detail={selectedOption ? t('option.customDetail') : formatDate(localDateTime)}
        isSelected={!selectedOption}
        onPress={onSelectCustom}
      />
    </View>
  );
}

export function OptionGridSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.grid}>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <Skeleton height={OPTION_HEIGHT} radius={radii.md} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexBasis: '40%', flexGrow: 1 },
  card: {
    justifyContent: 'center',
    minHeight: OPTION_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compactCard: { minHeight: 0, paddingLeft: 10, paddingRight: spacing.xs },
  compactDetail: { fontSize: 12 },
});
