import { useCallback, type ReactElement } from 'react';

import { ContactPicker } from '../features/lovedOnes/contacts/ContactPicker';
import type { ContactPrefill, ScreenProps } from '../navigation/routes';

export function ContactPickerScreen({
  navigation,
  route,
}: ScreenProps<'ContactPicker'>): ReactElement {
  const { draftId, isForTrustedContact } = route.params ?? {};
  const openForm = useCallback(
    (prefill: ContactPrefill) => {
      if (isForTrustedContact) {
        navigation.popTo('LovedOneEdit', { pickedTrustedContact: prefill }, { merge: true });
      } else {
        navigation.replace('LovedOneEdit', { prefill, draftId });
      }
    },
    [navigation, draftId, isForTrustedContact],
  );
  return <ContactPicker onPick={openForm} />;
}
