import { useImperativeHandle, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import { createBody, getBodyText } from '../src/features/drafts/body';
import type { BodyNode, EditorProps, EditorState } from '../src/services/editor';

/** A plain text input behind the editor's interface. It tracks formats but does not apply them. */
export function FakeEditor({
  ref,
  initialContent,
  accessibilityLabel,
  onChange,
  onStateChange,
}: EditorProps): ReactElement {
  const [body, setBody] = useState(initialContent);
  const [state, setState] = useState<EditorState>({ isFocused: false, activeFormats: [] });

  function changeBody(nextBody: BodyNode): void {
    setBody(nextBody);
    onChange(nextBody);
  }

  function changeState(change: Partial<EditorState>): void {
    setState({ ...state, ...change });
    onStateChange({ ...state, ...change });
  }

  useImperativeHandle(ref, () => ({
    focus: () => changeState({ isFocused: true }),
    blur: () => changeState({ isFocused: false }),
    setContent: changeBody,
    toggleFormat: (format) =>
      changeState({
        activeFormats: state.activeFormats.includes(format)
          ? state.activeFormats.filter((activeFormat) => activeFormat !== format)
          : [...state.activeFormats, format],
      }),
  }));

  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={getBodyText(body)}
      onChangeText={(text) => changeBody(createBody(text))}
      onFocus={() => changeState({ isFocused: true })}
      onBlur={() => changeState({ isFocused: false })}
    />
  );
}
