import { radii } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../api/errorText';
import { useMemory, useRecipientLink } from '../api/memories';
import { Button, ErrorState, Header, Hint, Screen, showToast, Skeleton } from '../components';
import { LinkCard } from '../features/memories/LinkCard';
import { formatDate } from '../i18n/format';
import { openUrl } from '../navigation/openUrl';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../services';

const CARD_HEIGHT = 400;

export function ShareLinkScreen({ route }: ScreenProps<'ShareLink'>): ReactElement {
  const { t } = useTranslation('memories');
  const { share } = useServices();
  const memoryQuery = useMemory(route.params.memoryId);
  const linkQuery = useRecipientLink(route.params.memoryId);
  const memory = memoryQuery.data;
  const link = linkQuery.data;
  const header = <Header title={t('share.title')} />;

  if (!memory || !link) {
    const failedQuery = [linkQuery, memoryQuery].find((query) => query.isLoadingError);
    return (
      <Screen header={header}>
        {failedQuery ? (
          <ErrorState message={getErrorText(failedQuery.error)} onRetry={failedQuery.refetch} />
        ) : (
          <Skeleton height={CARD_HEIGHT} radius={radii.xl} />
        )}
      </Screen>
    );
  }

  const isScheduled = memory.status === 'scheduled';
  const name = memory.lovedOneName;
  // The title stays out of the shared text, as it stays off the page before delivery.
  const content = {
    title: t('share.cardFor', { name }),
    message: t(isScheduled ? 'share.messageScheduled' : 'share.messageDelivered', {
      name,
      date: formatDate(memory.localDateTime, 'long'),
      url: link.url,
    }),
  };

  function shareLink(): void {
    share.shareText(content).catch((error) => showToast({ message: getErrorText(error) }));
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button icon="share-outline" label={t('share.send')} onPress={shareLink} />
          <Button variant="text" label={t('share.print')} onPress={() => openUrl(link.cardUrl)} />
        </>
      }
    >
      <LinkCard memory={memory} link={link} />
      {isScheduled && <Hint icon="hourglass-outline" message={t('share.beforeDelivery')} />}
      <Hint icon="key-outline" message={t('share.privacy')} />
    </Screen>
  );
}
