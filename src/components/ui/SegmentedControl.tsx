import type {JSX} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../hooks/useTheme';
import {METRICS} from '../../styles/theme';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** A number after the label. */
  badge?: string;
}

interface Props<Value> {
  /** For screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the segments to their labels instead of filling the row. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  isCompact = false,
}: Props<Value>): JSX.Element {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[styles.track, isCompact && styles.compactTrack]} />
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={[segment.label, segment.badge].join(' ').trim()}
            onPress={() => onChange(segment.value)}
            style={!isCompact && styles.stretched}>
            <View
              style={[
                styles.pill,
                isCompact && styles.compactPill,
                isSelected && styles.selectedPill,
              ]}>
              <Typography
                size="small"
                color={color}
                isBold={isSelected}
                isDense
                numberOfLines={1}>
                {segment.label}
              </Typography>
              {segment.badge !== undefined && (
                <Typography
                  size="small"
                  color={color}
                  isBold={isSelected}
                  isMono>
                  {segment.badge}
                </Typography>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// The track is drawn shorter than the segments, which are full touch targets.
const useStyles = createThemedStyles(colors => ({
  group: {flexDirection: 'row', paddingHorizontal: 3},
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: METRICS.pillRadius,
    backgroundColor: colors.controlBackground,
  },
  compactTrack: {top: 6, bottom: 6},
  stretched: {flexGrow: 1},
  pill: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 4,
    borderRadius: METRICS.pillRadius,
  },
  compactPill: {height: 26, paddingHorizontal: 10},
  selectedPill: {backgroundColor: colors.primary},
}));
