import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Notice, Text } from '../../components';
import { isDraftEmpty } from '../drafts/draft';
import { isSaveFailure, type DraftEntry } from '../drafts/draftStore';
import { useDraftEntry, useDraftStore } from '../drafts/useDraftStore';

const INDICATORS = {
  saving: { icon: 'ellipsis-horizontal', color: 'textMuted' },
  saved: { icon: 'checkmark-done', color: 'textMuted' },
  notSaved: { icon: 'alert-circle', color: 'danger' },
} as const;

function selectIndicator({ draft, saveStatus }: DraftEntry): keyof typeof INDICATORS | undefined {
  if (saveStatus === 'pristine' || isDraftEmpty(draft)) {
    return undefined;
  }
  return isSaveFailure(saveStatus) ? 'notSaved' : saveStatus;
}

export function SaveIndicator({ draftId }: { draftId: string }): ReactElement | null {
  const { t } = useTranslation('drafts');
  const indicator = useDraftEntry(draftId, selectIndicator);
  if (!indicator) {
    return null;
  }
  const { icon, color } = INDICATORS[indicator];
  return (
    <View style={styles.indicator}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
        {t(indicator)}
      </Text>
    </View>
  );
}

export function SaveFailureNotice({ draftId }: { draftId: string }): ReactElement | null {
  const { t } = useTranslation(['drafts', 'common']);
  const store = useDraftStore();
  const failure = useDraftEntry(draftId, ({ saveStatus }) =>
    isSaveFailure(saveStatus) ? saveStatus : undefined,
  );
  if (!failure) {
    return null;
  }
  const retry = { label: t('common:retry'), onPress: () => store.flush() };
  return (
    <Notice
      tone="danger"
      title={t('failure.title')}
      message={t(`failure.${failure}`)}
      action={failure === 'too_large' ? undefined : retry}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: 10 },
});
