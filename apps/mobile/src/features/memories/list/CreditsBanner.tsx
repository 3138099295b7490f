import { useNavigation } from '@react-navigation/native';
import { fonts, radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCredits } from '../../../api/credits';
import { Icon, Skeleton, Text, Touchable } from '../../../components';
import { useTheme } from '../../../theme';

const BANNER_HEIGHT = 46;

export function CreditsBanner(): ReactElement {
  const { t } = useTranslation('memories');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { data: credits, isPending } = useCredits();
  if (isPending) {
    return <Skeleton height={BANNER_HEIGHT} radius={radii.md} />;
  }
  const textProps = { variant: 'caption', color: 'onAccentContainer' } as const;
  return (
    <Touchable
      role="button"
      label={credits && t('credits.label', { short: credits.short, long: credits.long })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Store' })}
      style={[styles.banner, { backgroundColor: colors.accentContainer }]}
    >
      <Icon name="ticket-outline" size={19} color="onAccentContainer" />
      <View style={styles.balances}>
        {credits ? (
          (['short', 'long'] as const).map((kind) => (
            <Text key={kind} {...textProps} style={styles.balance}>
              <Text {...textProps} style={styles.count}>
                {credits[kind]}
              </Text>{' '}
              {t(`credits.${kind}`)}
            </Text>
          ))
        ) : (
          <Text {...textProps}>{t('credits.unknown')}</Text>
        )}
      </View>
      <Icon name="chevron-forward" size={16} color="onAccentContainer" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: BANNER_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  balances: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  balance: { flexGrow: 1 },
  count: { fontFamily: fonts.sansBold },
});
