import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldFrame, useFieldPadding, type FieldFrameProps } from './FieldFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldFrameProps {
  value?: string;
  placeholder: string;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  value,
  placeholder,
  onPress,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const padding = useFieldPadding();
  const text = value ?? placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        role="button"
        label={`${frameProps.label}, ${text}`}
        onPress={onPress}
        style={padding}
      >
        <Text color={value ? 'text' : 'textMuted'} style={styles.value}>
          {text}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { fontSize: 17, lineHeight: 24 },
});
