import { spacing } from '@yearpost/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { useUpdateUser, useUser } from '../api/account';
import { getErrorText } from '../api/errorText';
import { EmptyState, Header, Hint, Icon, Row, Screen, SearchField, showToast } from '../components';
import { getCity, getCountry, searchTimeZones } from '../features/settings/timeZones';
import { formatTimeZone, getDeviceTimeZone } from '../i18n/format';
import type { ScreenProps } from '../navigation/routes';
import { useTheme } from '../theme';

function Separator(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.separator, { backgroundColor: colors.border }]} />;
}

export function SettingsTimeZoneScreen(props: ScreenProps<'SettingsTimeZone'>): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const updateUser = useUpdateUser();
  const [query, setQuery] = useState('');
  const deviceZone = getDeviceTimeZone();
  const currentZone = useUser().data?.timeZone ?? deviceZone;
  const savingZone = updateUser.isPending ? updateUser.variables.timeZone : undefined;

  function saveTimeZone(timeZone: string): void {
    updateUser.mutate(
      { timeZone },
      {
        onSuccess: () => {
          showToast({ message: t('timeZone.saved', { zone: formatTimeZone(timeZone) }) });
          props.navigation.goBack();
        },
        onError: (error) => showToast({ message: getErrorText(error) }),
      },
    );
  }

  function renderMark(timeZone: string): ReactElement | null {
    if (timeZone === savingZone) {
      return <ActivityIndicator color={colors.primary} />;
    }
    return timeZone === currentZone ? (
      <Icon name="checkmark-circle" size={24} color="primary" />
    ) : null;
  }

  return (
    <Screen header={<Header title={t('timeZone.title')} />} scroll={false} padded={false}>
      <View style={styles.search}>
        <SearchField label={t('timeZone.search')} value={query} onChangeText={setQuery} />
        <Hint message={t('timeZone.hint')} />
      </View>
      <FlatList
        data={searchTimeZones(query, [currentZone, deviceZone])}
        keyExtractor={(timeZone) => timeZone}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: timeZone }) => (
          <Row
            role="radio"
            aria-checked={timeZone === currentZone}
            title={getCity(timeZone)}
            subtitle={timeZone === deviceZone ? t('timeZone.device') : getCountry(timeZone)}
            trailing={renderMark(timeZone)}
            onPress={() => saveTimeZone(timeZone)}
          />
        )}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <EmptyState
            icon="globe-outline"
            title={t('timeZone.emptyTitle')}
            message={t('timeZone.emptyMessage')}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  separator: { height: 1, marginHorizontal: spacing.md + 2 },
  list: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
