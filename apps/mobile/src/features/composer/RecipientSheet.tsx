import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../../api/errorText';
import { useLovedOnes } from '../../api/lovedOnes';
import { Avatar, Icon, Notice, Row, RowGroup, Sheet, SkeletonList, Text } from '../../components';
import { useDraftField, useDraftStore } from '../drafts/useDraftStore';

interface RecipientSheetProps {
  draftId: string;
  visible: boolean;
  onDismiss(): void;
}

export function RecipientSheet({ draftId, visible, onDismiss }: RecipientSheetProps): ReactElement {
  const { t } = useTranslation(['composer', 'common']);
  const navigation = useNavigation();
  const store = useDraftStore();
  const selectedId = useDraftField(draftId, 'lovedOneId');
  const { data: lovedOnes, error, refetch } = useLovedOnes();

  function selectRecipient(lovedOneId: string): void {
    store.update(draftId, { lovedOneId });
    onDismiss();
  }

  function addRecipient(routeName: 'LovedOneEdit' | 'ContactPicker'): void {
    onDismiss();
    navigation.navigate(routeName, { draftId });
  }

  function renderLovedOnes(): ReactElement {
    if (!lovedOnes) {
      const retry = { label: t('common:retry'), onPress: refetch };
      return error ? (
        <Notice tone="danger" message={getErrorText(error)} action={retry} />
      ) : (
        <SkeletonList count={2} leading="avatar" />
      );
    }
    if (lovedOnes.length === 0) {
      return <Text color="textMuted">{t('recipient.empty')}</Text>;
    }
    return (
      <RowGroup>
        {lovedOnes.map(({ id, name, relationship }) => (
          <Row
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            label={name}
            title={name}
            subtitle={relationship}
            leading={<Avatar name={name} size={40} />}
            trailing={
              id === selectedId ? <Icon name="checkmark-circle" size={24} color="primary" /> : null
            }
            onPress={() => selectRecipient(id)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Sheet visible={visible} title={t('recipient.sheetTitle')} onDismiss={onDismiss}>
      {renderLovedOnes()}
      <RowGroup>
        <Row
          icon="person-add-outline"
          title={t('recipient.add')}
          onPress={() => addRecipient('LovedOneEdit')}
        />
        <Row
          icon="book-outline"
          title={t('recipient.fromContacts')}
          onPress={() => addRecipient('ContactPicker')}
        />
      </RowGroup>
    </Sheet>
  );
}
