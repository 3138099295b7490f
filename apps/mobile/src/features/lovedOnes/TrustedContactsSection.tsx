import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useUser } from '../../api/account';
import type { LovedOne, TrustedContact, TrustedContactInput } from '../../api/types';
import { FieldError, Hint, Notice, Row, RowGroup, SectionLabel } from '../../components';
import { translateMessage } from '../../i18n';
import type { ContactPrefill, ScreenProps } from '../../navigation/routes';
import { normalizeLine } from '../../validation/text';
import { IntroduceDialog } from './IntroduceDialog';
import {
  MAX_TRUSTED_CONTACT_COUNT,
  toTrustedContactValues,
  type LovedOneValues,
  type TrustedContactValues,
} from './lovedOneSchema';
import { TrustedContactRow } from './TrustedContactRow';
import { findSavedContact } from './trustedContacts';
import { TrustedContactSheet } from './TrustedContactSheet';

type EditProps = ScreenProps<'LovedOneEdit'>;

function createContactValues({
  name = '',
  email = '',
  mobile = '',
}: ContactPrefill): TrustedContactValues {
  return { id: createUuid(), isSender: false, name, email, mobile };
}

/** Edits `trustedContacts` of the enclosing `FormProvider`. `lovedOne` is the saved version. */
export function TrustedContactsSection({ lovedOne }: { lovedOne?: LovedOne }): ReactElement {
  const { t } = useTranslation('lovedOnes');
  const navigation = useNavigation<EditProps['navigation']>();
  const pickedContact = useRoute<EditProps['route']>().params?.pickedTrustedContact;
  const { data: user } = useUser();
  const { field, fieldState } = useController<LovedOneValues, 'trustedContacts'>({
    name: 'trustedContacts',
  });
  const name = normalizeLine(useWatch<LovedOneValues, 'name'>({ name: 'name' }));
  const [editedValues, setEditedValues] = useState<TrustedContactValues>();
  const [contactToIntroduce, setContactToIntroduce] = useState<TrustedContact>();

  useEffect(() => {
    if (!pickedContact) return;
    setEditedValues(createContactValues(pickedContact));
    navigation.setParams({ pickedTrustedContact: undefined });
  }, [pickedContact, navigation]);

  const contacts = field.value;
  const otherContacts = contacts.filter(({ id }) => id !== editedValues?.id);
  const isEditingExisting = otherContacts.length < contacts.length;
  const canAdd = contacts.length < MAX_TRUSTED_CONTACT_COUNT;
  const includesSender = contacts.some(({ isSender, email }) => isSender || email === user?.email);

  function replaceContacts(nextContacts: TrustedContactInput[]): void {
    field.onChange(nextContacts);
    setEditedValues(undefined);
  }

  function saveContact(contact: TrustedContactInput): void {
    replaceContacts(
      isEditingExisting
        ? contacts.map((existing) => (existing.id === contact.id ? contact : existing))
        : [...contacts, contact],
    );
  }

  return (
    <>
      <SectionLabel
        title={t('trusted.section')}
        trailing={t('trusted.count', { count: contacts.length, max: MAX_TRUSTED_CONTACT_COUNT })}
      />
      <FieldError message={translateMessage(fieldState.error?.message)} />
      <RowGroup>
        {contacts.map((contact) => (
          <TrustedContactRow
            key={contact.id}
            contact={contact}
            savedContact={findSavedContact(lovedOne, contact)}
            onEdit={() => setEditedValues(toTrustedContactValues(contact))}
            onIntroduce={setContactToIntroduce}
          />
        ))}
        {canAdd && user && !includesSender && (
          <Row
            icon="person-outline"
            title={t('trusted.addMyself')}
            subtitle={user.email}
            onPress={() =>
              saveContact({
                id: createUuid(),
                isSender: true,
                name: user.displayName,
                email: user.email,
              })
            }
          />
        )}
        {canAdd && (
          <Row
            icon="person-add-outline"
            title={t('trusted.addOther')}
            onPress={() => setEditedValues(createContactValues({}))}
          />
        )}
        {canAdd && (
          <Row
            icon="book-outline"
            title={t('add.fromContacts')}
            onPress={() => navigation.navigate('ContactPicker', { isForTrustedContact: true })}
          />
        )}
      </RowGroup>
      {canAdd && includesSender && (
        <Notice
          tone="accent"
          title={t('trusted.suggestSecondTitle')}
          message={t('trusted.suggestSecond')}
        />
      )}
      {lovedOne?.noDirectContact && lovedOne.heldCount > 0 && (
        <Hint
          icon="archive-outline"
          message={t('trusted.holding', { count: lovedOne.heldCount })}
        />
      )}
      <Hint message={t('trusted.laterHint', { name: name || t('trusted.unnamed') })} />
      {editedValues && (
        <TrustedContactSheet
          initialValues={editedValues}
          otherContacts={otherContacts}
          onSubmit={saveContact}
          onRemove={isEditingExisting ? () => replaceContacts(otherContacts) : undefined}
          onDismiss={() => setEditedValues(undefined)}
        />
      )}
      {lovedOne && contactToIntroduce && (
        <IntroduceDialog
          lovedOne={lovedOne}
          contacts={[contactToIntroduce]}
          onClose={() => setContactToIntroduce(undefined)}
        />
      )}
    </>
  );
}
