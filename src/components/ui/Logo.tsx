import type {JSX} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useColors} from '../../hooks/useTheme';

/** The themed form of assets/logo.svg. */
export function Logo({size = 26}: {size?: number}): JSX.Element {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Circle cx={5.5} cy={12} r={2.5} fill={colors.lowFill} />
        <Path
          d="M12 7.5a7 7 0 0 1 0 9M17 3.5a13 13 0 0 1 0 17"
          stroke={colors.textPrimary}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
