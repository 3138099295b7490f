import { zodResolver } from '@hookform/resolvers/zod';
import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Birthday } from '../../api/types';
import { Button, Chip, FieldError, FormTextField, Hint } from '../../components';
import { FormSheet } from '../../components/FormSheet';
import { translateMessage } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { birthdayFormSchema, toLocalDate } from './birthday';

const MONTH_ROWS = [
  [1, 2, 3, 4],
  [5, 6, 7, 8],
  [9, 10, 11, 12],
];

interface BirthdaySheetProps {
  birthday: Birthday | null;
  onChange: (birthday: Birthday | null) => void;
  onDismiss: () => void;
}

/** The platform's date picker cannot leave the year out, so the parts are entered separately. */
export function BirthdaySheet({ birthday, onChange, onDismiss }: BirthdaySheetProps): ReactElement {
  const { t } = useTranslation(['lovedOnes', 'common']);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(birthdayFormSchema),
    defaultValues: {
      day: String(birthday?.day ?? ''),
      month: birthday?.month ?? 0,
      year: String(birthday?.year ?? ''),
    },
  });
  const { field, fieldState } = useController({ control, name: 'month', rules: { deps: 'day' } });

  return (
    <FormSheet title={t('birthday.title')} isDirty={formState.isDirty} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={t('birthday.month')} style={styles.months}>
        {MONTH_ROWS.map((months) => (
          <View key={months[0]} style={styles.row}>
            {months.map((month) => (
              <View key={month} style={styles.cell}>
                <Chip
                  label={formatDate(toLocalDate({ month, day: 1 }), 'shortMonth')}
                  selected={field.value === month}
                  onPress={() => field.onChange(month)}
                  style={styles.month}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
      <FieldError message={translateMessage(fieldState.error?.message)} />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="day"
          label={t('birthday.day')}
          inputMode="numeric"
          containerStyle={styles.cell}
        />
        <FormTextField
          control={control}
          name="year"
          deps={['day']}
          label={t('birthday.year')}
          placeholder={t('form.optional')}
          inputMode="numeric"
          containerStyle={styles.cell}
        />
      </View>
      <Hint message={t('birthday.yearHint')} />
      <Button label={t('common:done')} onPress={handleSubmit((value) => onChange(value))} />
      {birthday && (
        <Button label={t('birthday.remove')} variant="dangerText" onPress={() => onChange(null)} />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  months: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  month: { paddingHorizontal: spacing.xs },
});
