import i18next from 'i18next';

import { isApiError } from './errors';
import type { FieldError } from './types';

/** Returns the user-facing text for any thrown value. */
export function getErrorText(error: unknown): string {
  if (!isApiError(error)) {
    return i18next.t('errors:unexpected');
  }
  const retryAfterSec = error.problem?.retryAfterSec;
  if (error.code === 'rate_limited' && retryAfterSec) {
    return i18next.t('errors:retryAfter', { count: Math.ceil(retryAfterSec / 60) });
  }
  // A newer server may send a code that this release has no text for.
  return i18next.t([`errors:problem.${error.code}`, 'errors:unexpected']);
}

export function getFieldErrorText(code: FieldError['code']): string {
  return i18next.t([`errors:field.${code}`, 'errors:field.invalid']);
}

/** Returns the text for a form with one field: that field's error if there is one. */
export function getFormErrorText(error: unknown): string {
  const fieldError = isApiError(error) ? error.fieldErrors[0] : undefined;
  return fieldError ? getFieldErrorText(fieldError.code) : getErrorText(error);
}
