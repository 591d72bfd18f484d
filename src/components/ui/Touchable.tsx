import type {JSX} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {METRICS} from '../../styles/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a full touch target that dims while pressed. */
export function Touchable({style, ...props}: TouchableProps): JSX.Element {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: METRICS.touchTarget,
    minHeight: METRICS.touchTarget,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.35},
});
