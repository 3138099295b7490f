import { useNavigation } from '@react-navigation/native';
import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfirmLovedOneDetails, useLovedOnes } from '../../api/lovedOnes';
import type { LovedOne } from '../../api/types';
import { Button, Card, RequestError, showToast, Text } from '../../components';
import { listAddresses } from './lovedOneText';

function listAddressLines(lovedOne: LovedOne): string[] {
  if (!lovedOne.noDirectContact) return listAddresses(lovedOne);
  return lovedOne.trustedContacts.map(
    (contact) => `${contact.name}: ${listAddresses(contact).join(', ')}`,
  );
}

/** Asks about one loved one at a time whose addresses are old and about to be used. */
export function DetailsCheckPrompt(): ReactElement | null {
  const { t } = useTranslation('lovedOnes');
  const navigation = useNavigation();
  const confirmation = useConfirmLovedOneDetails();
  const lovedOne = useLovedOnes().data?.find(({ needsDetailsCheck }) => needsDetailsCheck);
  if (!lovedOne) return null;
  const { id: lovedOneId, name } = lovedOne;

  return (
    <Card tone="primary" style={styles.card}>
      <Text role="heading" variant="cardTitle">
        {t('detailsCheck.title')}
      </Text>
      <Text variant="caption">{t('detailsCheck.message', { name })}</Text>
      <Text variant="label">{listAddressLines(lovedOne).join('\n')}</Text>
      <RequestError error={confirmation.error} />
      <View style={styles.actions}>
        <Button
          label={t('detailsCheck.confirm')}
          compact
          loading={confirmation.isPending}
          style={styles.action}
          onPress={() =>
            confirmation.mutate(
              { lovedOneId },
              { onSuccess: () => showToast({ message: t('detailsCheck.confirmed', { name }) }) },
            )
          }
        />
        <Button
          label={t('detailsCheck.update')}
          variant="outline"
          compact
          style={styles.action}
          onPress={() => navigation.navigate('LovedOneEdit', { lovedOneId })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 6 },
  action: { flexGrow: 1 },
});
