import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../api/account';
import { getErrorText } from '../api/errorText';
import {
  LargeHeader,
  Notice,
  Row,
  RowGroup,
  Screen,
  SectionLabel,
  SegmentedControl,
} from '../components';
import { AccountSection } from '../features/settings/AccountSection';
import { SignOutRow } from '../features/settings/SignOutRow';
import { useExport } from '../features/settings/useExport';
import type { TabScreenProps } from '../navigation/routes';
import { useAppearanceStore } from '../theme';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const user = useUser();
  const { appearance, setAppearance } = useAppearanceStore();
  const { startExport, isPending: isExporting } = useExport();

  return (
    <Screen header={<LargeHeader title={t('title')} />}>
      {user.data && <AccountSection user={user.data} />}
      {user.isLoadingError && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message={getErrorText(user.error)}
          action={{ label: t('common:retry'), onPress: user.refetch }}
        />
      )}
      <SectionLabel title={t('sections.appearance')} />
      <SegmentedControl
        options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
        value={appearance}
        onChange={setAppearance}
      />
      <SectionLabel title={t('sections.data')} />
      <RowGroup>
        <Row
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          subtitle={t('privacy.tracking.title')}
          onPress={() => navigation.navigate('SettingsPrivacy')}
        />
        <Row
          icon="download-outline"
          title={t('export.title')}
          subtitle={t('export.subtitle')}
          disabled={isExporting}
          onPress={startExport}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <Row
          destructive
          icon="trash-outline"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
