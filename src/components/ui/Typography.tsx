import type {JSX} from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';
import {useColors} from '../../hooks/useTheme';
import {
  FONTS,
  MAX_DENSE_FONT_SCALE,
  TEXT_SIZES,
  type ColorName,
  type TextSize,
} from '../../styles/theme';

const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  size?: TextSize;
  color?: ColorName;
  isBold?: boolean;
  /** For hosts and changing numbers. Implies `isDense`. */
  isMono?: boolean;
  /** Limits font scaling, for text in a fixed column or a control. */
  isDense?: boolean;
}

export function getFontStyle(isMono: boolean, isBold: boolean): TextStyle {
  if (isMono) {
    return isBold ? styles.monoBold : styles.mono;
  }
  return isBold ? styles.textBold : styles.text;
}

function getLargestDenseSize(size: TextSize): TextStyle {
  const {fontSize, lineHeight} = TEXT_SIZES[size];
  return {
    fontSize: fontSize * MAX_DENSE_FONT_SCALE,
    lineHeight: lineHeight * MAX_DENSE_FONT_SCALE,
  };
}

/** The one text component. */
export function Typography({
  size = 'body',
  color = 'textPrimary',
  isBold = false,
  isMono = false,
  isDense = isMono,
  style,
  ...textProps
}: Props): JSX.Element {
  const colors = useColors();
  // Android applies maxFontSizeMultiplier to the font size but not the line height.
  const needsManualLimit =
    isDense &&
    Platform.OS === 'android' &&
    PixelRatio.getFontScale() > MAX_DENSE_FONT_SCALE;
  return (
    <Text
      allowFontScaling={!needsManualLimit}
      maxFontSizeMultiplier={isDense ? MAX_DENSE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        getFontStyle(isMono, isBold),
        needsManualLimit ? getLargestDenseSize(size) : sizeStyles[size],
        {color: colors[color]},
        style,
      ]}
      {...textProps}
    />
  );
}

const sizeStyles = StyleSheet.create(TEXT_SIZES);

const styles = StyleSheet.create({
  text: {fontFamily: FONTS.text.regular},
  textBold: {fontFamily: FONTS.text.semiBold},
  mono: {fontFamily: FONTS.mono.regular},
  monoBold: {fontFamily: FONTS.mono.semiBold},
});
