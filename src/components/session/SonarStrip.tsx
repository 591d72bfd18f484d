import BellOff from 'lucide-react-native/icons/bell-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useAppStores, useSetting} from '../../hooks/useAppStores';
import {useLiveSession} from '../../hooks/useVisibleStore';
import {METRICS} from '../../styles/theme';
import {SlidingLayer} from '../charts/SlidingLayer';
import {BAR_STEP, BARS_HEIGHT, ToneBars} from '../charts/ToneBars';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';
import {Typography} from '../ui/Typography';

function LiveBars(): JSX.Element {
  const sessionId = useLiveSession(live => live.session.id);
  const replies = useLiveSession(live => live.recentReplies) ?? [];
  const replyCount = useLiveSession(live => live.rows.replyCounts.all) ?? 0;
  return (
    <View aria-hidden style={styles.bars}>
      <SlidingLayer key={sessionId} itemCount={replyCount} stepWidth={BAR_STEP}>
        <ToneBars replies={replies} />
      </SlidingLayer>
    </View>
  );
}

function SpeakerToggle(): JSX.Element {
  const {settingsStore, deviceStore} = useAppStores();
  const sonarOn = useSetting('sonarOn');
  const isMuted =
    useStore(deviceStore, state => state.isSystemMuted) && sonarOn;
  const glyph = sonarOn ? Volume2 : VolumeX;
  return (
    <Touchable
      role="switch"
      aria-checked={sonarOn}
      aria-label={isMuted ? 'Sonar, muted by your phone' : 'Sonar'}
      onPress={() =>
        settingsStore.getState().updateSettings({sonarOn: !sonarOn})
      }
      style={styles.toggle}>
      {isMuted && (
        <Typography size="caption" color="textSecondary" isDense>
          Phone on silent
        </Typography>
      )}
      <Icon
        glyph={isMuted ? BellOff : glyph}
        color={sonarOn && !isMuted ? 'textPrimary' : 'textSecondary'}
      />
    </Touchable>
  );
}

export function SonarStrip(): JSX.Element {
  return (
    <Card isFlush style={styles.strip}>
      <LiveBars />
      <SpeakerToggle />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: METRICS.cardPadding,
  },
  bars: {flex: 1, height: BARS_HEIGHT, overflow: 'hidden'},
  toggle: {
    height: METRICS.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: METRICS.cardPadding,
  },
});
