import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {View} from 'react-native';
import {useColors} from '../../hooks/useTheme';
import type {ColorName} from '../../styles/theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the enclosing control carries the screen reader label. */
export const Icon = memo(function Icon({
  glyph: GlyphComponent,
  size = 20,
  color = 'textPrimary',
  isFilled = false,
}: Props) {
  const value = useColors()[color];
  return (
    <View aria-hidden>
      <GlyphComponent
        size={size}
        color={value}
        fill={isFilled ? value : 'none'}
      />
    </View>
  );
});
