import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMemoryCounts } from '../../api/memories';
import type { DeletionSummary } from '../../api/types';
import { Button, Notice, Row, RowGroup, SectionLabel, Text } from '../../components';
import { ChoiceCard } from '../../components/ChoiceCard';
import { useDrafts } from '../drafts';
import { useExport } from './useExport';

interface DeletionOverviewProps {
  summary: DeletionSummary;
  keepScheduled: boolean;
  onChangeKeepScheduled(keepScheduled: boolean): void;
}

/** What deleting the account erases, and the choice about scheduled memories. */
export function DeletionOverview(props: DeletionOverviewProps): ReactElement {
  const { summary, keepScheduled, onChangeKeepScheduled } = props;
  const { t } = useTranslation('settings');
  const { startExport, isPending: isExporting } = useExport();
  const draftCount = useDrafts().drafts.length + (useMemoryCounts().data?.kept ?? 0);
  const scheduledTitle = t('deletion.scheduled', { count: summary.scheduledCount });
  const losses = [
    { name: 'delivered', icon: 'mail-open-outline', count: summary.deliveredCount },
    { name: 'lovedOnes', icon: 'heart-outline', count: summary.lovedOneCount },
    { name: 'drafts', icon: 'create-outline', count: draftCount },
    { name: 'credits', icon: 'ticket-outline', count: summary.creditCount },
  ] as const;

  return (
    <>
      <Text role="heading" variant="headline">
        {t('deletion.heading')}
      </Text>
      {summary.scheduledCount > 0 && (
        <>
          <SectionLabel title={scheduledTitle} />
          <View role="radiogroup" aria-label={scheduledTitle} style={styles.choices}>
            {(['keep', 'erase'] as const).map((choice) => (
              <ChoiceCard
                key={choice}
                title={t(`deletion.${choice}.title`)}
                detail={t(`deletion.${choice}.detail`)}
                isSelected={keepScheduled === (choice === 'keep')}
                onSelect={() => onChangeKeepScheduled(choice === 'keep')}
              />
            ))}
          </View>
        </>
      )}
      {summary.hasActivePlan && (
        <Notice
          tone="accent"
          icon="card-outline"
          title={t('deletion.subscriptionTitle')}
          message={t('deletion.subscription')}
        />
      )}
      <SectionLabel title={t('deletion.erased')} />
      <RowGroup>
        {losses
          .filter(({ count }) => count > 0)
          .map(({ name, icon, count }) => (
            <Row
              key={name}
              icon={icon}
              tone="neutral"
              title={t(`deletion.${name}`, { count })}
              subtitle={name === 'delivered' ? t('deletion.deliveredDetail') : undefined}
            />
          ))}
        <Row icon="person-outline" tone="neutral" title={t('deletion.profile')} />
      </RowGroup>
      {summary.scheduledCount + summary.deliveredCount > 0 && (
        <Button
          variant="outline"
          icon="download-outline"
          label={t('deletion.exportFirst')}
          loading={isExporting}
          onPress={startExport}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
