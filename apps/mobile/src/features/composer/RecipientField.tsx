import { MIN_TOUCH_TARGET, radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LovedOne } from '../../api/types';
import { Avatar, FieldError, Icon, IconWell, Text, Touchable } from '../../components';
import { useTheme } from '../../theme';

const AVATAR_SIZE = 30;

interface RecipientFieldProps {
  lovedOne: LovedOne | undefined;
  error: string | undefined;
  onPress(): void;
}

export function RecipientField({ lovedOne, error, onPress }: RecipientFieldProps): ReactElement {
  const { t } = useTranslation('composer');
  const { colors } = useTheme();
  const borderColor = error ? colors.danger : colors.border;

  return (
    <View style={styles.field}>
      <Touchable
        role="button"
        label={
          lovedOne ? t('recipient.changeLabel', { name: lovedOne.name }) : t('recipient.choose')
        }
        onPress={onPress}
        style={[styles.pill, { backgroundColor: colors.surface, borderColor }]}
      >
        {lovedOne ? (
          <Avatar name={lovedOne.name} size={AVATAR_SIZE} />
        ) : (
          <IconWell icon="heart-outline" size={AVATAR_SIZE} />
        )}
        <Text numberOfLines={1} style={styles.name}>
          {lovedOne && `${t('recipient.to')} `}
          <Text variant="bodyStrong" color={lovedOne ? 'text' : 'primary'}>
            {lovedOne?.name ?? t('recipient.choose')}
          </Text>
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: 6,
    paddingRight: spacing.md + 2,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  name: { flexShrink: 1 },
});
