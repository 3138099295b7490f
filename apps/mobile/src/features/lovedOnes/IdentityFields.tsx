import { spacing } from '@yearpost/theme';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, FormTextField, SelectField, useIsNarrow } from '../../components';
import { formatBirthday } from './birthday';
import { BirthdaySheet } from './BirthdaySheet';
import type { LovedOneValues } from './lovedOneSchema';

/** The name, relationship and birthday fields of the enclosing `FormProvider`. */
export function IdentityFields(): ReactElement {
  const { t } = useTranslation('lovedOnes');
  const isNarrow = useIsNarrow();
  const { control, setFocus } = useFormContext<LovedOneValues>();
  const name = useWatch({ control, name: 'name' });
  const { field: birthday, fieldState } = useController({ control, name: 'birthday' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const columnStyle = !isNarrow && styles.column;

  return (
    <>
      <View style={styles.avatar}>
        <Avatar name={name} size={72} />
      </View>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('relationship')}
      />
      <View style={[styles.pair, !isNarrow && styles.row]}>
        <FormTextField
          control={control}
          name="relationship"
          label={t('form.relationship')}
          placeholder={t('form.optional')}
          containerStyle={columnStyle}
        />
        <SelectField
          label={t('birthday.title')}
          placeholder={t('form.optional')}
          value={birthday.value ? formatBirthday(birthday.value) : undefined}
          error={fieldState.error?.message}
          containerStyle={columnStyle}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      {isSheetVisible && (
        <BirthdaySheet
          birthday={birthday.value}
          onChange={(value) => {
            birthday.onChange(value);
            setIsSheetVisible(false);
          }}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center' },
  pair: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
