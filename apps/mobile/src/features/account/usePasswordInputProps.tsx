import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { IconButton } from '../../ui/IconButton';
import type { TextFieldProps } from '../../ui/TextField';

/** Returns the props of a password field with autofill and a button that reveals the text. */
export function usePasswordInputProps(passwordKind: 'current' | 'new'): Partial<TextFieldProps> {
  const [isVisible, setIsVisible] = useState(false);
  return {
    secureTextEntry: !isVisible,
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: `${passwordKind}-password`,
    trailing: (
      <IconButton
        icon={isVisible ? EyeOff : Eye}
        color="textMuted"
        label={isVisible ? 'Hide password' : 'Show password'}
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  };
}
