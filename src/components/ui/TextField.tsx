import {use, type JSX, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {ColorSchemeContext, useColors} from '../../hooks/useTheme';
import {MAX_DENSE_FONT_SCALE, TEXT_SIZES} from '../../styles/theme';
import {getFontStyle} from './Typography';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  isMono?: boolean;
  isBold?: boolean;
}

/** A themed single-line input. Its parent draws the frame and the focus ring. */
export function TextField({
  isMono = false,
  isBold = false,
  style,
  ...props
}: Props): JSX.Element {
  const colors = useColors();
  return (
    <TextInput
      keyboardAppearance={use(ColorSchemeContext)}
      maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      style={[
        styles.input,
        getFontStyle(isMono, isBold),
        {color: colors.textPrimary},
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontSize: TEXT_SIZES.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
