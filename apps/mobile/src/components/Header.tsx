import { useNavigation } from '@react-navigation/native';
import { spacing } from '@yearpost/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  trailing?: ReactNode;
}

/** The bar at the top of a pushed screen. */
export function Header({ title, leading = 'back', onBack, trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, leading === 'none' && styles.withoutLeading]}>
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'back' ? 'chevron-back' : 'close'}
          label={t(leading)}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

/** The serif title at the top of a tab. */
export function LargeHeader({
  title,
  trailing,
}: Pick<HeaderProps, 'title' | 'trailing'>): ReactElement {
  return (
    <View style={styles.largeBar}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  withoutLeading: { paddingLeft: spacing.lg },
  largeBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
});
