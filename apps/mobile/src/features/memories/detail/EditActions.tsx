import { useNavigation } from '@react-navigation/native';
import { spacing } from '@yearpost/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Memory } from '../../../api/types';
import { Button } from '../../../components';
import { RescheduleSheet } from '../../schedule/RescheduleSheet';

/** The action bar of a memory that can still be changed. */
export function EditActions({ memory }: { memory: Memory }): ReactElement {
  const { t } = useTranslation('memories');
  const navigation = useNavigation();
  const [isRescheduling, setIsRescheduling] = useState(false);
  return (
    <View style={styles.actions}>
      <Button
        variant="tonal"
        icon="create-outline"
        label={t('detail.edit')}
        onPress={() => navigation.navigate('Composer', { memoryId: memory.id })}
        style={styles.action}
      />
      <Button
        icon="calendar-outline"
        label={t('detail.reschedule')}
        onPress={() => setIsRescheduling(true)}
        style={styles.action}
      />
      <RescheduleSheet
        memory={memory}
        visible={isRescheduling}
        onDismiss={() => setIsRescheduling(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
