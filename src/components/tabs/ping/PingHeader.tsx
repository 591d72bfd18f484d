import {useState, type JSX} from 'react';
import {View} from 'react-native';
import {useHostForm} from '../../../hooks/useHostForm';
import {createThemedStyles} from '../../../hooks/useTheme';
import {useLiveSession} from '../../../hooks/useVisibleStore';
import {METRICS} from '../../../styles/theme';
import {FAILURES} from '../../session/failures';
import {HostField} from '../../session/HostField';
import {HostFieldError} from '../../session/HostFieldError';
import {PauseResumeButton} from '../../session/PauseResumeButton';
import {SessionStatus} from '../../session/SessionStatus';
import {Logo} from '../../ui/Logo';
import {TitleRow} from '../../ui/Screen';
import {FavoriteButton} from './FavoriteButton';
import {HostChips} from './HostChips';
import {StartStopButton} from './StartStopButton';

export function PingHeader({hasTitle}: {hasTitle: boolean}): JSX.Element {
  const styles = useStyles();
  const form = useHostForm();
  const sessionId = useLiveSession(({session}) => session.id);
  const host = useLiveSession(({session}) => session.host);
  const resolvedIp = useLiveSession(({session}) => session.resolvedIp);
  const errorCode = useLiveSession(({session}) => session.errorCode);

  // Other screens start sessions too, and the field shows each new target.
  const [shownSessionId, setShownSessionId] = useState<string | null>(null);
  if (host !== null && sessionId !== shownSessionId) {
    setShownSessionId(sessionId);
    form.setText(host);
  }

  const showsSessionHost = form.text === host;
  const failure =
    showsSessionHost && errorCode ? FAILURES[errorCode].summary : undefined;
  return (
    <>
      {hasTitle && (
        <TitleRow
          title="Pingtone"
          leading={<Logo />}
          trailing={<SessionStatus />}
        />
      )}
      <View style={styles.controls}>
        <HostField
          form={form}
          hasError={form.isInvalid || failure !== undefined}
          resolvedIp={showsSessionHost ? resolvedIp : null}
          trailing={<FavoriteButton form={form} />}
        />
        <PauseResumeButton />
        <StartStopButton onStart={form.submitText} />
      </View>
      <HostFieldError form={form} failure={failure} />
      <View style={styles.chips}>
        <HostChips onSelect={form.submitHost} />
        {!hasTitle && sessionId !== null && (
          <View style={styles.status}>
            <SessionStatus />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {flexDirection: 'row', gap: METRICS.cardGap},
  chips: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 4,
    marginHorizontal: -METRICS.pageMargin,
  },
  status: {
    height: 38,
    justifyContent: 'center',
    paddingLeft: 8,
    paddingRight: METRICS.pageMargin,
    borderLeftWidth: 1,
    borderLeftColor: colors.outline,
  },
}));
