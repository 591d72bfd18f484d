import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import type {NumericSetting} from '../../../domain/settingsInput';
import {useLayoutClass} from '../../../hooks/useLayoutClass';
import {METRICS} from '../../../styles/theme';
import {FieldFrame} from '../../ui/FieldFrame';
import {IconButton} from '../../ui/IconButton';
import {TextField} from '../../ui/TextField';
import {Typography} from '../../ui/Typography';
import type {NumericField} from './useNumericField';

// At the normal text size. The value fits four digits and a unit.
const VALUE_WIDTH = 54;
const UNIT_WIDTH = 10;

const UNIT_NAMES = {s: ' in seconds', B: ' in bytes', '': ''};

interface Props {
  testID: string;
  label: string;
  unit: NumericSetting['unit'];
  field: NumericField;
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
}

/** A number that can be typed, between two buttons that step it. */
export function Stepper({
  testID,
  label,
  unit,
  field,
  isFocused,
  onFocusChange,
}: Props): JSX.Element {
  const {denseFontScale, widthClass} = useLayoutClass();
  const unitWidth = unit ? UNIT_WIDTH * denseFontScale : 0;
  return (
    <FieldFrame isFocused={isFocused} hasError={field.error !== null}>
      <IconButton
        label={`Decrease ${label.toLowerCase()}`}
        glyph={Minus}
        size={16}
        disabled={!field.canStep(-1)}
        onPress={() => field.stepValue(-1)}
      />
      <View
        style={[
          widthClass === 'narrow' && styles.stretched,
          {width: VALUE_WIDTH * denseFontScale},
        ]}>
        <TextField
          testID={testID}
          aria-label={label + UNIT_NAMES[unit]}
          isMono
          isBold
          value={field.text}
          onChangeText={field.setText}
          onSubmitEditing={field.commitText}
          onFocus={() => onFocusChange(true)}
          onBlur={() => {
            onFocusChange(false);
            field.commitText();
          }}
          inputMode={unit === 's' ? 'decimal' : 'numeric'}
          // On iOS this adds a Done button above the number pad, which has none.
          enterKeyHint="done"
          autoComplete="off"
          selectTextOnFocus
          style={[styles.input, {paddingRight: unitWidth}]}
        />
        <View aria-hidden style={styles.unitOverlay}>
          <Typography isMono isBold numberOfLines={1} style={styles.spacer}>
            {field.text}
          </Typography>
          <Typography
            size="caption"
            color="textSecondary"
            isMono
            style={[styles.unit, {width: unitWidth}]}>
            {unit}
          </Typography>
        </View>
      </View>
      <IconButton
        label={`Increase ${label.toLowerCase()}`}
        glyph={Plus}
        size={16}
        disabled={!field.canStep(1)}
        onPress={() => field.stepValue(1)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Only for a stepper with a line to itself: in Yoga, a growing child makes its
  // content-sized parent take the label's width too.
  stretched: {flexGrow: 1},
  input: {height: METRICS.touchTarget, textAlign: 'center'},
  // An invisible copy of the text puts the unit right after the centered digits.
  unitOverlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  spacer: {flexShrink: 1, opacity: 0},
  unit: {marginTop: 3, textAlign: 'right'},
});
