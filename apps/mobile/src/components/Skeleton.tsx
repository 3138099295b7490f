import { radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { useTheme } from '../theme';
import { Card } from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.sm,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted }} />
  );
}

interface SkeletonListProps {
  count?: number;
  leading?: 'stamp' | 'avatar';
}

/** Placeholder cards for a list that is loading. */
export function SkeletonList({ count = 3, leading = 'stamp' }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          {leading === 'stamp' ? (
            <Skeleton width={58} height={70} />
          ) : (
            <Skeleton width={52} height={52} radius={radii.pill} />
          )}
          <View style={styles.lines}>
            <Skeleton width="75%" height={18} />
            <Skeleton width="50%" />
            <Skeleton width={92} height={22} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
