import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components';

interface AddLovedOneSheetProps {
  visible: boolean;
  onDismiss: () => void;
}

export function AddLovedOneSheet(props: AddLovedOneSheetProps): ReactElement {
  const { t } = useTranslation('lovedOnes');
  const navigation = useNavigation();
  return (
    <ActionSheet
      {...props}
      title={t('add.title')}
      actions={[
        {
          icon: 'book-outline',
          label: t('add.fromContacts'),
          subtitle: t('add.fromContactsHint'),
          onPress: () => navigation.navigate('ContactPicker'),
        },
        {
          icon: 'create-outline',
          label: t('add.byHand'),
          subtitle: t('add.byHandHint'),
          onPress: () => navigation.navigate('LovedOneEdit'),
        },
        {
          icon: 'balloon-outline',
          label: t('add.child'),
          subtitle: t('add.childHint'),
          onPress: () =>
            navigation.navigate('LovedOneEdit', { prefill: { noDirectContact: true } }),
        },
      ]}
    />
  );
}
