import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  /** A short count, such as "3 of 20". */
  trailing?: string;
}

export function SectionLabel({ title, trailing }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {trailing ? (
        <Text variant="caption" color="textMuted">
          {trailing}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  title: { flex: 1 },
});
