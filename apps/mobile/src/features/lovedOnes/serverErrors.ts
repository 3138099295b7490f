import { isApiError } from '../../api/errors';
import { getFieldErrorText } from '../../api/errorText';
import type { LovedOneValues } from './lovedOneSchema';

type FieldName = keyof LovedOneValues;

const FORM_FIELDS: Record<string, FieldName> = {
  name: 'name',
  relationship: 'relationship',
  birthday: 'birthday',
  email: 'email',
  mobileE164: 'mobile',
  trustedContacts: 'trustedContacts',
};

/** Maps the server's field errors to the form. A trusted contact's error starts with their name. */
export function listFormErrors(
  error: unknown,
  values: LovedOneValues,
): { name: FieldName; message: string }[] {
  if (!isApiError(error)) return [];
  return error.fieldErrors.flatMap(({ field, code }) => {
    const [root = '', index] = field.split('.');
    const name = FORM_FIELDS[root];
    const contactName = values.trustedContacts[Number(index)]?.name;
    const text = getFieldErrorText(code);
    return name ? [{ name, message: contactName ? `${contactName}: ${text}` : text }] : [];
  });
}
