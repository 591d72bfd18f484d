import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {isSessionActive, type Session} from '../../domain/session';
import {useLayoutClass} from '../../hooks/useLayoutClass';
import {METRICS} from '../../styles/theme';
import {SessionStatus} from '../session/SessionStatus';
import {IconButton} from '../ui/IconButton';
import {Typography} from '../ui/Typography';

/** A longer host gets a smaller size and a second line. */
const MAX_SHORT_HOST_LENGTH = {regular: 18, crowded: 8};

interface Props {
  session: Session | null;
  onBack: () => void;
}

export function DetailHeader({session, onBack}: Props): JSX.Element {
  const title = session?.host ?? 'Session';
  const address = session?.resolvedIp ?? title;
  const hasStatus = session !== null && isSessionActive(session);
  const isCrowded = useLayoutClass().widthClass !== 'regular' && hasStatus;
  const isShort =
    title.length <= MAX_SHORT_HOST_LENGTH[isCrowded ? 'crowded' : 'regular'];
  return (
    <View style={styles.row}>
      <IconButton
        label="Back"
        glyph={ChevronLeft}
        size={24}
        onPress={onBack}
        style={styles.back}
      />
      <View style={styles.title}>
        <Typography
          role="heading"
          size={isShort ? 'large' : 'small'}
          isMono={session !== null}
          isBold
          isDense
          numberOfLines={isShort ? 1 : 2}>
          {title}
        </Typography>
        {address !== title && (
          <Typography
            size="caption"
            color="textSecondary"
            isMono
            numberOfLines={2}>
            {address}
          </Typography>
        )}
      </View>
      {hasStatus && <SessionStatus />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: METRICS.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
  },
  back: {marginLeft: -8},
  title: {flex: 1, marginRight: METRICS.cardGap},
});
