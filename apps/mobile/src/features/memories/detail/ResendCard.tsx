import { useNavigation } from '@react-navigation/native';
import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLovedOne } from '../../../api/lovedOnes';
import { useResendMemory } from '../../../api/memoryMutations';
import type { Memory } from '../../../api/types';
import { Button, Card, RequestError, showToast, Text } from '../../../components';
import { isSmsSupported } from '../../lovedOnes/phoneNumber';
import { formatAddress } from '../memoryText';

function isAddressUsable(address: string | undefined): address is string {
  return address !== undefined && (address.includes('@') || isSmsSupported(address));
}

/** Says why a memory missed some or all of its addresses, and offers the ways to send it again. */
export function ResendCard({ memory }: { memory: Memory }): ReactElement {
  const { t } = useTranslation('memories');
  const navigation = useNavigation();
  const resend = useResendMemory();
  const { id: memoryId, lovedOneId, lovedOneName: name } = memory;
  const { data: lovedOne } = useLovedOne(lovedOneId);
  const isLovedOneRemoved = lovedOne === null;
  const hasFailed = memory.status === 'failed';
  // The latest error of each address.
  const errorsByAddress = new Map(memory.deliveries.map(({ to, lastError }) => [to, lastError]));
  const hasNewAddress = [lovedOne, ...(lovedOne?.trustedContacts ?? [])]
    .flatMap((addressee) => [addressee?.email, addressee?.mobileE164].filter(isAddressUsable))
    .some((address) => !errorsByAddress.has(address));

  function getAdvice(): string {
    if (isLovedOneRemoved) return t('resend.removed', { name });
    if (!hasFailed) return t('resend.partial');
    if (hasNewAddress) return t('resend.corrected');
    const isRetrying = memory.deliveries.some(({ nextAttemptAt }) => nextAttemptAt);
    return t(isRetrying ? 'resend.retrying' : 'resend.safe');
  }

  return (
    <Card tone={hasFailed ? 'danger' : undefined} style={styles.card}>
      <Text role="heading" variant="heading" color={hasFailed ? 'danger' : 'text'}>
        {hasFailed ? t('resend.failedTitle', { name }) : t('resend.partialTitle')}
      </Text>
      {hasFailed &&
        [...errorsByAddress].map(([address, lastError = 'service_unavailable']) => (
          <Text key={address} variant="caption">
            <Text variant="label">{formatAddress(address)}</Text>
            {'\n'}
            {t(`log.reason.${lastError}`)}
          </Text>
        ))}
      <Text variant="caption" style={styles.advice}>
        {getAdvice()}
      </Text>
      <RequestError error={resend.error} />
      {!isLovedOneRemoved && (
        <Button
          compact
          variant={hasFailed && !hasNewAddress ? 'accent' : 'outline'}
          icon="person-outline"
          label={t('resend.checkDetails')}
          onPress={() => {
            resend.reset();
            navigation.navigate('LovedOneEdit', { lovedOneId });
          }}
        />
      )}
      {memory.canResend && (
        <Button
          compact
          variant={hasFailed && hasNewAddress ? 'accent' : 'outline'}
          icon="paper-plane-outline"
          label={t('resend.send')}
          loading={resend.isPending}
          onPress={() =>
            resend.mutate(
              { memoryId },
              { onSuccess: () => showToast({ message: t('resend.sent') }) },
            )
          }
        />
      )}
      {hasFailed && (
        <Button
          compact
          variant="text"
          label={t('resend.shareInstead')}
          onPress={() => navigation.navigate('ShareLink', { memoryId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  advice: { marginBottom: spacing.xs },
});
