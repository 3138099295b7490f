import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT_PROPS, FormTextField } from '../../components';
import { useServices } from '../../services';
import { suggestEmailDomain } from '../../validation/emailTypo';
import type { AddressValues } from './addressRules';
import { formatPhoneNumber, isSmsSupported, normalizePhoneNumber } from './phoneNumber';

/** The email and mobile fields of the enclosing `FormProvider`. */
export function AddressFields({ hasEmailField = true }: { hasEmailField?: boolean }): ReactElement {
  const { t } = useTranslation('lovedOnes');
  const { region } = useServices().configuration;
  const { control, setFocus } = useFormContext<AddressValues>();
  // A misspelt domain would show only years later, or would reach a stranger.
  const domain = suggestEmailDomain(useWatch({ control, name: 'email' }));
  const mobileE164 = normalizePhoneNumber(useWatch({ control, name: 'mobile' }), region);

  // The hint repeats the number in international form, which reveals a wrongly assumed country.
  const mobileHint = mobileE164
    ? t(isSmsSupported(mobileE164) ? 'form.mobileEuropean' : 'form.mobileElsewhere', {
        number: formatPhoneNumber(mobileE164),
      })
    : t('form.mobileHint');

  return (
    <>
      {hasEmailField && (
        <FormTextField
          control={control}
          name="email"
          deps={['mobile']}
          label={t('form.email')}
          hint={domain && t('form.emailTypo', { domain })}
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('mobile')}
        />
      )}
      <FormTextField
        control={control}
        name="mobile"
        deps={['email']}
        label={t('form.mobile')}
        hint={mobileHint}
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}
