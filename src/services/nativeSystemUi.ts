import {Appearance, Linking} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type {SystemUi} from './SystemUi';

export function createNativeSystemUi(): SystemUi {
  return {
    setAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
    hideSplashScreen: () => void BootSplash.hide({fade: true}),
    openAppSettings: () => void Linking.openSettings(),
  };
}
