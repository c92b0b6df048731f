import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { RADIUS, SIZE, SPACING, useTheme } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  errorMessage?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  errorMessage,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = errorMessage ? colors.danger : validBorderColor;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" weight="semibold" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger" style={styles.text}>
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderCurve: 'continuous',
  },
  input: { minHeight: SIZE.row - 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
