import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { corner, space, TOUCH_TARGET, usePalette } from '../theme';
import type { IconType } from './icons';
import { Column, Row } from './Stack';
import { Text } from './Text';

type InputProps = TextInputProps & { label: string; ref?: Ref<TextInput> };

/** A bare text input. Whatever frames it shows the focus. */
export function Input({ label, style, ...rest }: InputProps) {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.secondary}
      style={[styles.input, { color: palette.text }, style]}
      {...rest}
    />
  );
}

type Props = InputProps & { icon?: IconType; error?: string; trailing?: ReactNode };

export function Field({ icon: Icon, error, trailing, ...input }: Props) {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const borderColor = error ? palette.danger : isFocused ? palette.accent : palette.border;
  return (
    <Column gap="xs">
      <Text aria-hidden variant="label" ink="secondary">
        {input.label}
      </Text>
      <Row
        gap="sm"
        style={[styles.frame, { backgroundColor: input.readOnly ? palette.inset : palette.surface, borderColor }]}
      >
        {Icon && <Icon color={palette.secondary} size={18} />}
        <Input
          {...input}
          style={[styles.framed, input.multiline && styles.multiline]}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
        {trailing}
      </Row>
      {error ? (
        <Text role="alert" variant="caption" ink="danger">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: corner.field, borderWidth: 1, paddingLeft: space.md, paddingRight: space.xs },
  framed: { flex: 1, minHeight: 48 },
  input: { fontSize: 16, minHeight: TOUCH_TARGET, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
