import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrustedContact, TrustedContactInput } from '../../api/types';
import { Avatar, Button, Hint, Pill, Row, useIsNarrow } from '../../components';
import { formatInstantDate } from '../../i18n/formatInstantDate';
import { formatChannels, listAddresses } from './lovedOneText';

interface TrustedContactRowProps {
  contact: TrustedContactInput;
  /** Only a saved contact can be introduced. */
  savedContact: TrustedContact | undefined;
  onEdit: () => void;
  onIntroduce: (contact: TrustedContact) => void;
}

export function TrustedContactRow({
  contact,
  savedContact,
  onEdit,
  onIntroduce,
}: TrustedContactRowProps): ReactElement {
  const { t } = useTranslation('lovedOnes');
  const isNarrow = useIsNarrow();
  const { name = '', isSender } = contact;
  return (
    <View>
      <Row
        leading={<Avatar name={name} size={AVATAR_SIZE} />}
        title={isSender ? t('trusted.you') : name}
        subtitle={listAddresses(contact).join('\n')}
        trailing={isNarrow ? undefined : <Pill label={formatChannels(contact)} />}
        onPress={onEdit}
      />
      {savedContact && !isSender && (
        <View style={styles.introduction}>
          {savedContact.introducedAt ? (
            <Hint
              icon="checkmark-circle-outline"
              color="success"
              message={t('introduce.sentOn', {
                date: formatInstantDate(savedContact.introducedAt),
              })}
            />
          ) : (
            <Button
              label={t('introduce.action')}
              accessibilityLabel={t('introduce.actionLabel', { name })}
              icon="paper-plane-outline"
              variant="outline"
              compact
              style={styles.button}
              onPress={() => onIntroduce(savedContact)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const AVATAR_SIZE = 36;

const styles = StyleSheet.create({
  introduction: {
    marginTop: -spacing.xs,
    paddingLeft: AVATAR_SIZE + 26,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
  button: { alignSelf: 'flex-start' },
});
