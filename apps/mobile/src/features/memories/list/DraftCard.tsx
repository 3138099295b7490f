import { useNavigation } from '@react-navigation/native';
import { radii, spacing } from '@yearpost/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLovedOne } from '../../../api/lovedOnes';
import { useDeleteKeptMemory } from '../../../api/memoryMutations';
import { Card, Icon, Pill, StatusPill, Text, Touchable } from '../../../components';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { formatInstantDate } from '../../../i18n/formatInstantDate';
import { useTheme } from '../../../theme';
import { useDraftActions } from '../../drafts';
import { ContentCounts } from './ContentCounts';
import { DeleteDraftDialog } from './DeleteDraftDialog';
import type { DraftRow } from './draftRows';

/** A draft on this device, or a cancelled memory whose content the server kept. */
export function DraftCard({ row }: { row: DraftRow }): ReactElement {
  const { t } = useTranslation('memories');
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const navigation = useNavigation();
  const { deleteDraft } = useDraftActions();
  const deleteKeptMemory = useDeleteKeptMemory();
  const [isConfirming, setIsConfirming] = useState(false);
  const isLocal = row.type === 'draft';
  const content = isLocal ? row.draft : row.memory;
  const name = useLovedOne(content.lovedOneId).data?.name;
  const isEdit = isLocal && row.draft.editedMemoryId !== undefined;
  const title = content.title || t('draft.untitled');
  const details = [
    name ? t('to', { name }) : t('draft.noRecipient'),
    isLocal ? t('draft.edited', { date: formatInstantDate(row.draft.updatedAt) }) : t('draft.kept'),
  ].join(' · ');
  const status = isEdit ? (
    <Pill tone="accent" icon="create-outline" label={t('draft.unsavedChanges')} />
  ) : (
    <StatusPill status="draft" />
  );

  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        label={`${title}, ${details}`}
        onPress={() =>
          navigation.navigate(
            'Composer',
            isLocal ? { draftId: content.id } : { memoryId: content.id },
          )
        }
        style={styles.main}
      >
        {!isNarrow && (
          <View style={[styles.blankStamp, { borderColor: colors.outline }]}>
            <Icon name="create-outline" color="textMuted" />
          </View>
        )}
        <View style={styles.text}>
          <Text variant="cardTitle" color={content.title ? 'text' : 'textMuted'} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
          <ContentCounts status={status} counts={content} />
        </View>
      </Touchable>
      <Touchable
        role="button"
        label={t('draft.delete', { title })}
        onPress={() => setIsConfirming(true)}
        style={styles.delete}
      >
        <Icon name="trash-outline" size={19} color="textMuted" />
      </Touchable>
      {isConfirming && (
        <DeleteDraftDialog
          message={t(isEdit ? 'draft.discardMessage' : 'draft.deleteMessage', { title })}
          onDelete={() =>
            isLocal
              ? deleteDraft(content.id)
              : deleteKeptMemory.mutateAsync({ memoryId: content.id })
          }
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md + 2,
    paddingRight: 0,
  },
  blankStamp: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 70,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.sm,
  },
  text: { flex: 1, gap: 2 },
  delete: { alignItems: 'center', justifyContent: 'center', width: 48, height: 48 },
});
