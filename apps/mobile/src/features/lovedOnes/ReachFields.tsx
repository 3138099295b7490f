import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LovedOne } from '../../api/types';
import { Hint, Notice, RowGroup, SectionLabel, SwitchRow } from '../../components';
import { AddressFields } from './AddressFields';
import type { LovedOneValues } from './lovedOneSchema';
import { TrustedContactsSection } from './TrustedContactsSection';

/** The switch between own addresses and trusted contacts, and the fields that it selects. */
export function ReachFields({ lovedOne }: { lovedOne?: LovedOne }): ReactElement {
  const { t } = useTranslation('lovedOnes');
  const { control, clearErrors } = useFormContext<LovedOneValues>();
  const { field } = useController({ control, name: 'noDirectContact' });

  function changeNoDirectContact(value: boolean): void {
    clearErrors(['email', 'mobile', 'trustedContacts']);
    field.onChange(value);
  }

  function renderScheduledNote(): ReactElement | null {
    if (lovedOne?.noDirectContact) {
      return <Notice message={t('form.becomesDirect', { name: lovedOne.name })} />;
    }
    const count = lovedOne?.scheduledCount ?? 0;
    return count > 0 ? <Hint message={t('form.appliesToScheduled', { count })} /> : null;
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('form.noDirectContact')}
          subtitle={t('form.noDirectContactHint')}
          value={field.value}
          onValueChange={changeNoDirectContact}
        />
      </RowGroup>
      {field.value ? (
        <TrustedContactsSection lovedOne={lovedOne} />
      ) : (
        <>
          <SectionLabel title={t('form.reachSection')} />
          <AddressFields />
          {renderScheduledNote()}
        </>
      )}
    </>
  );
}
