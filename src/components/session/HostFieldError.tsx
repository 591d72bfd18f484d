import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import type {HostForm} from '../../hooks/useHostForm';
import {useIsOnline} from '../../hooks/useVisibleStore';
import {Icon} from '../ui/Icon';
import {InlineError} from '../ui/InlineError';
import {Touchable} from '../ui/Touchable';
import {Typography} from '../ui/Typography';

interface Props {
  form: HostForm;
  /** Why the session for the field's host failed. */
  failure?: string;
}

export function HostFieldError({form, failure}: Props): JSX.Element | null {
  const isOnline = useIsOnline();
  const {isInvalid, suggestion} = form;
  const message = isInvalid ? 'Enter a valid host or IP' : failure;
  if (message === undefined) {
    return null;
  }
  return (
    <View style={styles.container}>
      <InlineError message={message} />
      {suggestion !== null && (
        <Touchable
          disabled={!isOnline}
          onPress={() => form.submitHost(suggestion)}
          style={styles.suggestion}>
          <Icon glyph={CornerDownRight} size={15} />
          <Typography isBold numberOfLines={1} style={styles.suggestionText}>
            Ping {suggestion}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingTop: 8, paddingHorizontal: 4},
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
  },
  suggestionText: {flexShrink: 1},
});
