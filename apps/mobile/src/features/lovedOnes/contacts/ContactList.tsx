import { spacing } from '@yearpost/theme';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Avatar, EmptyState, Notice, Row, SearchField } from '../../../components';
import type { DeviceContact } from '../../../services';
import { indexContacts, searchContacts, type IndexedContact } from './contactSearch';

interface ContactRowProps {
  item: IndexedContact;
  onSelect: (contact: DeviceContact) => void;
}

const ContactRow = memo(function ContactRow({
  item: { contact, title },
  onSelect,
}: ContactRowProps) {
  const { t } = useTranslation('lovedOnes');
  return (
    <Row
      leading={<Avatar name={contact.name} />}
      title={title}
      subtitle={contact.emails[0] ?? contact.phoneNumbers[0]?.number ?? t('picker.noAddress')}
      onPress={() => onSelect(contact)}
    />
  );
});

interface ContactListProps {
  contacts: DeviceContact[];
  isLimited: boolean;
  /** Must keep its identity between renders, or every row renders again. */
  onSelect: (contact: DeviceContact) => void;
  onOpenSettings: () => void;
}

export function ContactList({
  contacts,
  isLimited,
  onSelect,
  onOpenSettings,
}: ContactListProps): ReactElement {
  const { t } = useTranslation('lovedOnes');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const index = useMemo(() => indexContacts(contacts), [contacts]);
  const matches = useMemo(() => searchContacts(index, deferredQuery), [index, deferredQuery]);
  const renderItem = useCallback(
    ({ item }: { item: IndexedContact }) => <ContactRow item={item} onSelect={onSelect} />,
    [onSelect],
  );
  const hasContacts = index.length > 0;

  return (
    <>
      <View style={styles.header}>
        {hasContacts && (
          <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
        )}
        {isLimited && query === '' && (
          <Notice
            message={t('picker.limitedMessage')}
            action={{ label: t('picker.limitedAction'), onPress: onOpenSettings }}
          />
        )}
      </View>
      <FlatList
        data={matches}
        renderItem={renderItem}
        keyExtractor={({ contact }) => contact.id}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon={hasContacts ? 'search-outline' : 'book-outline'}
            tone="neutral"
            title={hasContacts ? t('picker.noMatchTitle') : t('picker.emptyTitle')}
            message={hasContacts ? t('picker.noMatchMessage') : t('picker.emptyMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
