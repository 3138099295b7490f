import { radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CreditKind, Credits } from '../../api/types';
import { Skeleton, Text } from '../../components';
import { useToneColors } from '../../theme';

const TILE_HEIGHT = 112;

function BalanceTile({ kind, count }: { kind: CreditKind; count: number }): ReactElement {
  const { t } = useTranslation('store');
  const { foreground, background } = useToneColors(kind === 'short' ? 'primary' : 'accent');
  const name = t(`balance.${kind}`);
  const reach = t(`balance.${kind}Reach`);
  return (
    <View
      accessible
      role="group"
      accessibilityLabel={t('balance.label', { name, count, reach })}
      style={[styles.tile, { backgroundColor: background }]}
    >
      <Text variant="display" style={[styles.count, { color: foreground }]}>
        {count}
      </Text>
      <Text variant="label" style={{ color: foreground }}>
        {name}
      </Text>
      <Text variant="footnote" style={{ color: foreground }}>
        {reach}
      </Text>
    </View>
  );
}

/** Shows skeletons while `credits` is undefined. */
export function BalanceTiles({ credits }: { credits: Credits | undefined }): ReactElement {
  return (
    <View style={styles.tiles}>
      {(['short', 'long'] as const).map((kind) => (
        <View key={kind} style={styles.column}>
          {credits ? (
            <BalanceTile kind={kind} count={credits[kind]} />
          ) : (
            <Skeleton width="100%" height={TILE_HEIGHT} radius={radii.lg} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.lg,
  },
  count: { fontSize: 42, lineHeight: 48 },
});
