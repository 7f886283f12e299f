import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Column } from './layout';
import { ErrorText, Label } from './text';
import { TYPE, usePalette } from './theme';

export function useInputStyle(isFocused = false) {
  const palette = usePalette();
  const borderColor = isFocused ? palette.accent : palette.outline;
  return { ...styles.input, color: palette.text, backgroundColor: palette.raised, borderColor };
}

type Props = TextInputProps & { label: string; error?: string; variant?: 'body' | 'largeFigure' };

export function TextField({ label, error, variant = 'body', ...props }: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const inputStyle = useInputStyle(isFocused);
  return (
    <Column gap={6}>
      <Label>{label}</Label>
      <TextInput
        aria-label={label}
        placeholderTextColor={usePalette().muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
        style={[
          TYPE[variant],
          inputStyle,
          isFocused && { ...styles.focused, outlineColor: inputStyle.borderColor },
          props.multiline && styles.multiline,
        ]}
      />
      <ErrorText message={error} />
    </Column>
  );
}

type FormFieldProps<Values extends FieldValues, Output> = Props & {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message ?? props.error}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 52, padding: 12, borderWidth: 1 },
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
