import type { TextInputProps } from 'react-native';

/** The keyboard and autofill settings of the sender's own name. */
export const NAME_INPUT_PROPS = {
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
  autoFocus: true,
  enterKeyHint: 'done',
} as const satisfies TextInputProps;
