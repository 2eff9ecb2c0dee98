import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, size, space, type } from '../../styles/tokens';
import { FieldBox } from './FieldBox';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { Icon } from './Glyph';

type Props<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  string | null
> &
  Omit<TextInputProps, 'value' | 'style'> & { icon: Icon };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  onChangeText,
  ...input
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame ref={ref} label={label} error={fieldState.error?.message}>
      <FieldBox
        icon={icon}
        isFocused={isFocused}
        isInvalid={fieldState.invalid}
      >
        <TextInput
          {...input}
          aria-label={label}
          value={value ?? ''}
          onChangeText={text => {
            onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          placeholderTextColor={colors.muted}
          style={[styles.input, input.multiline && styles.multiline]}
        />
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontSize: type.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: size.field + space.xxxl,
    paddingTop: space.lg,
    textAlignVertical: 'top',
  },
});
