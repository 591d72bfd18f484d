import {Dimensions} from 'react-native';

/**
 * Imitates the phone's text size setting, which react-native-web always reports
 * as 1. Chromium applies `text-size-adjust` only when it emulates a phone.
 */
export function simulateFontScale(fontScale: number): void {
  const applyFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
}
