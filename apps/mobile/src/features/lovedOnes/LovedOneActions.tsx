import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LovedOne } from '../../api/types';
import { Button, Notice, Row, RowGroup, SectionLabel } from '../../components';
import { DeleteDialog } from './DeleteDialog';
import { ForwardHeldDialog } from './ForwardHeldDialog';
import { canForwardHeld } from './trustedContacts';

interface LovedOneActionsProps {
  lovedOne: LovedOne;
  onDeleted: () => void;
}

/** The actions of a saved loved one, below the form. */
export function LovedOneActions({ lovedOne, onDeleted }: LovedOneActionsProps): ReactElement {
  const { t } = useTranslation('lovedOnes');
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<'forward' | 'delete'>();
  const closeDialog = (): void => setDialog(undefined);
  const { id: lovedOneId, name, scheduledCount, heldCount } = lovedOne;

  return (
    <>
      <SectionLabel title={t('memories.section')} />
      {canForwardHeld(lovedOne) && (
        <Notice
          tone="accent"
          icon="gift-outline"
          message={t('held.notice', { count: heldCount })}
          action={{ label: t('held.action', { name }), onPress: () => setDialog('forward') }}
        />
      )}
      <RowGroup>
        {scheduledCount > 0 && (
          <Row
            icon="time-outline"
            title={t('memories.scheduled', { count: scheduledCount })}
            onPress={() => navigation.navigate('LovedOneMemories', { lovedOneId })}
          />
        )}
        <Row
          icon="create-outline"
          tone="accent"
          title={t('memories.write')}
          onPress={() => navigation.navigate('Composer', { lovedOneId })}
        />
      </RowGroup>
      <Button
        label={t('deletion.action')}
        variant="dangerText"
        onPress={() => setDialog('delete')}
      />
      {dialog === 'forward' && <ForwardHeldDialog lovedOne={lovedOne} onClose={closeDialog} />}
      {dialog === 'delete' && (
        <DeleteDialog lovedOne={lovedOne} onDeleted={onDeleted} onDismiss={closeDialog} />
      )}
    </>
  );
}
