import {useState, type JSX, type ReactNode} from 'react';
import {View} from 'react-native';
import type {HostForm} from '../../hooks/useHostForm';
import {useLayoutClass} from '../../hooks/useLayoutClass';
import {createThemedStyles} from '../../hooks/useTheme';
import {METRICS} from '../../styles/theme';
import {FieldFrame} from '../ui/FieldFrame';
import {TextField} from '../ui/TextField';
import {HostLabel} from './HostLabel';

const TWO_LINE_HEIGHT = 42;

interface Props {
  form: HostForm;
  hasError: boolean;
  /** Shown below the text. */
  resolvedIp?: string | null;
  trailing?: ReactNode;
}

export function HostField({
  form,
  hasError,
  resolvedIp,
  trailing,
}: Props): JSX.Element {
  const styles = useStyles();
  const {widthClass, denseFontScale} = useLayoutClass();
  const height = Math.max(
    METRICS.controlHeight,
    TWO_LINE_HEIGHT * denseFontScale,
  );
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      isFocused={isFocused}
      hasError={hasError}
      style={[styles.frame, {height}]}>
      <View style={styles.content}>
        <TextField
          testID="host-input"
          aria-label="Host or IP address"
          accessibilityHint={resolvedIp ? `Address ${resolvedIp}` : undefined}
          placeholder={
            widthClass === 'regular' ? 'Host or IP address' : 'Host or IP'
          }
          isMono={form.text !== ''}
          value={form.text}
          onChangeText={form.setText}
          onSubmitEditing={form.submitText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="url"
          enterKeyHint="go"
          submitBehavior="submit"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          selectTextOnFocus
          style={styles.input}
        />
        {!isFocused && form.text !== '' && (
          <View aria-hidden style={styles.cover}>
            <HostLabel host={form.text} resolvedIp={resolvedIp} />
          </View>
        )}
      </View>
      {trailing ?? <View style={styles.endPadding} />}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {flex: 1},
  content: {flex: 1, marginLeft: METRICS.cardPadding - 1},
  endPadding: {width: METRICS.cardPadding},
  input: {flex: 1},
  // An input cuts long text mid-character, so a label covers it between edits.
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: colors.controlBackground,
  },
}));
