import { useNavigation } from '@react-navigation/native';
import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUpdateUser } from '../../api/account';
import { getErrorText } from '../../api/errorText';
import type { User } from '../../api/types';
import {
  Avatar,
  Hint,
  Row,
  RowGroup,
  SectionLabel,
  showToast,
  SwitchRow,
  Text,
} from '../../components';
import { getCity } from './timeZones';

function NotificationSwitch({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation('settings');
  const { mutate, isPending, variables } = useUpdateUser();
  return (
    <SwitchRow
      icon="notifications-outline"
      title={t('notifications.title')}
      subtitle={t('notifications.subtitle')}
      value={isPending ? variables.notificationsEnabled === true : isEnabled}
      onValueChange={(notificationsEnabled) =>
        mutate(
          { notificationsEnabled },
          { onError: (error) => showToast({ message: getErrorText(error) }) },
        )
      }
    />
  );
}

/** The settings that are stored on the server. */
export function AccountSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.profile}>
        <Avatar name={user.displayName} size={60} />
        <View style={styles.profileText}>
          <Text variant="title" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="caption" color="textMuted">
            {user.email}
          </Text>
        </View>
      </View>
      <SectionLabel title={t('sections.account')} />
      <RowGroup>
        <Row
          icon="person-outline"
          title={t('name.row')}
          value={user.displayName}
          onPress={() => navigation.navigate('SettingsName')}
        />
        <Row
          icon="mail-outline"
          title={t('email.row')}
          value={user.email}
          onPress={() => navigation.navigate('SettingsEmail')}
        />
        <Row
          icon="key-outline"
          title={t('password.row')}
          value={t(user.hasPassword ? 'password.isSet' : 'password.notSet')}
          onPress={() => navigation.navigate('SettingsPassword')}
        />
        <Row
          icon="globe-outline"
          title={t('timeZone.title')}
          value={getCity(user.timeZone)}
          onPress={() => navigation.navigate('SettingsTimeZone')}
        />
      </RowGroup>
      <SectionLabel title={t('sections.notifications')} />
      <RowGroup>
        <NotificationSwitch isEnabled={user.notificationsEnabled} />
      </RowGroup>
      <Hint message={t('notifications.always')} />
    </>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  profileText: { flex: 1 },
});
