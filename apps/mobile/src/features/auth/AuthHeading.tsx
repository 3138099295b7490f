import { spacing } from '@yearpost/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconWell, Text, type IconName } from '../../components';

interface AuthHeadingProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function AuthHeading({ icon, title, children }: AuthHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <IconWell icon={icon} tone="accent" size={56} />
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginTop: spacing.sm, marginBottom: spacing.md },
  title: { marginTop: spacing.md },
});
