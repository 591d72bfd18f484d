import type {JSX} from 'react';
import {View} from 'react-native';
import {useLayoutClass} from '../../../hooks/useLayoutClass';
import {createThemedStyles} from '../../../hooks/useTheme';
import {useLiveSession} from '../../../hooks/useVisibleStore';
import {METRICS} from '../../../styles/theme';
import {FAILURES} from '../../session/failures';
import {HostLabel} from '../../session/HostLabel';
import {PauseResumeButton} from '../../session/PauseResumeButton';
import {SessionStatus} from '../../session/SessionStatus';
import {InlineError} from '../../ui/InlineError';
import {TitleRow} from '../../ui/Screen';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';

interface Props {
  onChangeTarget: () => void;
}

export function MonitorHeader({onChangeTarget}: Props): JSX.Element {
  const styles = useStyles();
  const {widthClass} = useLayoutClass();
  const host = useLiveSession(({session}) => session.host);
  const resolvedIp = useLiveSession(({session}) => session.resolvedIp);
  const errorCode = useLiveSession(({session}) => session.errorCode);
  return (
    <>
      <TitleRow title="Monitor" trailing={<SessionStatus />} />
      {host !== null && (
        <View style={styles.controls}>
          <Touchable
            testID="change-target-button"
            aria-label={`Change target, now ${host}`}
            onPress={onChangeTarget}
            style={styles.target}>
            <View style={styles.host}>
              <HostLabel host={host} resolvedIp={resolvedIp} />
            </View>
            <Typography size="small" isBold isDense>
              {widthClass === 'regular' ? 'Change target' : 'Change'}
            </Typography>
          </Touchable>
          <PauseResumeButton />
        </View>
      )}
      {errorCode && (
        <View style={styles.error}>
          <InlineError message={FAILURES[errorCode].summary} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {flexDirection: 'row', gap: METRICS.cardGap, marginBottom: 6},
  target: {
    flex: 1,
    height: METRICS.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: METRICS.cardPadding,
    borderRadius: METRICS.radius,
    backgroundColor: colors.controlBackground,
  },
  host: {flex: 1},
  error: {paddingHorizontal: 4, paddingTop: 2, paddingBottom: 6},
}));
