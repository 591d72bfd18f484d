import type {ComponentProps, JSX} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

type Props = Omit<TouchableProps, 'children'> &
  ComponentProps<typeof Icon> & {
    /** For screen readers. */
    label: string;
  };

export function IconButton({
  label,
  glyph,
  size,
  color,
  isFilled,
  style,
  ...props
}: Props): JSX.Element {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon glyph={glyph} size={size} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center'},
});
