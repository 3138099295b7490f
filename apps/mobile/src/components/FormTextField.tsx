import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { translateMessage } from '../i18n';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Fields that are validated again when this one changes. */
  deps?: FieldPath<Values>[];
}

/** A `TextField` bound to react-hook-form. An error message is a translation key or final text. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  deps,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { deps } });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={translateMessage(fieldState.error?.message)}
      {...props}
    />
  );
}
