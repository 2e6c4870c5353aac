import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, Linking, Share } from 'react-native';

import type { SystemUi } from '../../services/systemUi';

export function createNativeSystemUi(): SystemUi {
  return {
    openAppSettings: () => Linking.openSettings(),
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  };
}
