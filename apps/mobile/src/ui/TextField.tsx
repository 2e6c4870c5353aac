import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { DISABLED_OPACITY, DisabledContext } from './DisabledContext';
import { ErrorMessage } from './ErrorMessage';
import { FONT_FAMILIES } from './fonts';
import { createThemedStyles, useTheme } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Shown inside the field's right edge. */
  trailing?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  trailing,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const isDisabled = use(DisabledContext);
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.field, isDisabled && styles.disabled]}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {label}
      </AppText>
      <View style={[styles.frame, isFocused && styles.focusedFrame, hasError && styles.invalidFrame]}>
        <TextInput
          aria-label={label}
          editable={!isDisabled}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      {hasError && <ErrorMessage message={errorMessage} />}
      {!hasError && hint !== undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  disabled: { opacity: DISABLED_OPACITY },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: LAYOUT.controlRadius,
    backgroundColor: colors.background,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 12,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
