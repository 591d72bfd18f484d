import type {JSX} from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '../../hooks/useTheme';
import {METRICS, type ColorName} from '../../styles/theme';
import {Icon, type Glyph} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';
import {Typography} from './Typography';

const VARIANTS = {
  primary: {background: 'primary', content: 'onPrimary'},
  secondary: {background: 'controlBackground', content: 'textPrimary'},
  warning: {background: 'controlBackground', content: 'criticalText'},
  destructive: {background: 'destructive', content: 'onDestructive'},
} satisfies Record<string, {background: ColorName; content: ColorName}>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  glyph?: Glyph;
  isGlyphFilled?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  glyph,
  isGlyphFilled = false,
  style,
  ...props
}: Props): JSX.Element {
  const {background, content} = VARIANTS[variant];
  const backgroundColor = useColors()[background];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, {backgroundColor}, style]}
      {...props}>
      {glyph && (
        <Icon
          glyph={glyph}
          size={isGlyphFilled ? 14 : 18}
          color={content}
          isFilled={isGlyphFilled}
        />
      )}
      <Typography isBold isDense color={content} numberOfLines={1}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: METRICS.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 18,
    borderRadius: METRICS.radius,
  },
});
