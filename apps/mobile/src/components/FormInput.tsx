import { useState, type ComponentType, type ReactElement } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useColors, useStyles } from '../hooks/useStyles';
import { defineStyles, fontFamilies, radius, spacing, textSizes, TOUCH_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

type Props = TextInputProps & {
  label: string;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
  /** BottomSheetTextInput inside a sheet. */
  InputComponent?: ComponentType<TextInputProps>;
};

export function FormInput({
  label,
  hint,
  error,
  containerStyle,
  InputComponent = TextInput,
  style,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.container, containerStyle]}>
      <FieldLabel>{label}</FieldLabel>
      <InputComponent
        accessibilityLabel={label}
        placeholderTextColor={colors.secondaryText}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      <FieldError message={error} />
      {hint ? (
        <AppText size="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: textSizes.body.fontSize,
  },
  multiline: { minHeight: 128, textAlignVertical: 'top' },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.error },
}));
