import { CODE_LENGTH } from '@engine-telemetry/core/api/authEndpoints';
import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { DISABLED_OPACITY, DisabledContext } from '../../../ui/DisabledContext';
import { createThemedStyles, useTheme } from '../../../ui/theme';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  /** Receives at most `CODE_LENGTH` digits, without the spaces or hyphens of a pasted code. */
  onChangeCode: (code: string) => void;
}

/** One box per digit, beneath a single text input, so that autofill, paste and screen readers work as usual. */
export function CodeInput({ code, hasError, onChangeCode }: CodeInputProps): ReactNode {
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const isDisabled = use(DisabledContext);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? code.length : null;

  return (
    <View style={isDisabled && styles.disabled}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_entry, index) => (
          <View
            key={index}
            style={[styles.box, hasError && styles.invalidBox, index === activeIndex && styles.activeBox]}
          >
            <AppText variant="statistic" maxFontSizeMultiplier={1.3} style={styles.digit}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={`${CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={(text) => onChangeCode(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        editable={!isDisabled}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={colorScheme}
        // With `caretHidden`, Android offers no Paste.
        cursorColor="transparent"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disabled: { opacity: DISABLED_OPACITY },
  boxes: { flexDirection: 'row', justifyContent: 'center', gap: LAYOUT.gap },
  box: {
    flex: 1,
    maxWidth: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: LAYOUT.controlRadius,
    backgroundColor: colors.background,
  },
  activeBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  digit: { fontSize: 30 },
  // iOS sends no touch to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.background, outlineStyle: 'solid', outlineWidth: 0 },
}));
