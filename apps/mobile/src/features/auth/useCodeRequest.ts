import { useNavigation } from '@react-navigation/native';

import { useRequestSignInCode } from '../../api/auth';
import { isApiError } from '../../api/errors';
import { getErrorText } from '../../api/errorText';
import { i18n } from '../../i18n';

interface CodeRequest {
  requestCode: (email: string) => void;
  isPending: boolean;
  errorText: string | undefined;
  reset: () => void;
}

/** Requests a sign-in code and opens the code screen. */
export function useCodeRequest(): CodeRequest {
  const navigation = useNavigation();
  const { mutate, isPending, error, reset } = useRequestSignInCode();
  const getText = (): string =>
    isApiError(error, 'validation_failed') ? i18n.t('auth:emailRefused') : getErrorText(error);

  return {
    requestCode: (email) => {
      if (isPending) return;
      mutate(
        { email },
        {
          onSuccess: ({ resendAfterSec }) => navigation.navigate('Code', { email, resendAfterSec }),
        },
      );
    },
    isPending,
    errorText: error ? getText() : undefined,
    reset,
  };
}
