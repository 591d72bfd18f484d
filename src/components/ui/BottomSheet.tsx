import X from 'lucide-react-native/icons/x';
import {useEffect, type JSX, type ReactNode} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {createThemedStyles} from '../../hooks/useTheme';
import {METRICS} from '../../styles/theme';
import {IconButton} from './IconButton';
import {Typography} from './Typography';

const SLIDE = {duration: 260, easing: Easing.out(Easing.cubic)};

/** A drag closes the sheet if it would pass this distance while coasting. */
const CLOSE_DISTANCE = 120;
const COAST_SECONDS = 0.1;

/** Keeps a strip of the backdrop within reach above a full sheet. */
const TOP_MARGIN = 24;

interface Props {
  title: string;
  /** Called once the sheet has left the screen. */
  onClosed: () => void;
  /** The content must pad itself by the bottom safe area inset. */
  children: (closeSheet: () => void) => ReactNode;
}

/** A modal sheet above the keyboard. It shows for as long as it is mounted. */
export function BottomSheet({title, onClosed, children}: Props): JSX.Element {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const {top} = useSafeAreaInsets();
  const offset = useSharedValue(height);

  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);

  function closeSheet() {
    Keyboard.dismiss();
    offset.set(
      withTiming(height, SLIDE, isFinished => {
        if (isFinished) {
          scheduleOnRN(onClosed);
        }
      }),
    );
  }

  const drag = usePanGesture({
    activeOffsetY: [-8, 8],
    onUpdate: event => {
      offset.set(Math.max(offset.get() + event.changeY, 0));
    },
    onDeactivate: event => {
      const distance = offset.get() + event.velocityY * COAST_SECONDS;
      if (!event.canceled && distance > CLOSE_DISTANCE) {
        scheduleOnRN(closeSheet);
      } else {
        offset.set(withTiming(0, SLIDE));
      }
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / height,
  }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closeSheet}>
      {/* On Android a modal is a separate window, outside the app's root view. */}
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View style={[styles.backdrop, backdropStyle]} />
        {/* An edge-to-edge window does not resize for the keyboard. */}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            testID="sheet-backdrop"
            aria-hidden
            focusable={false}
            onPress={closeSheet}
            style={[styles.fill, {minHeight: top + TOP_MARGIN}]}
          />
          <Animated.View
            testID="bottom-sheet"
            onAccessibilityEscape={closeSheet}
            style={[styles.sheet, sheetStyle]}>
            <GestureDetector gesture={drag}>
              <View collapsable={false}>
                <View style={styles.grabber} />
                <View style={styles.titleRow}>
                  <Typography
                    role="heading"
                    size="large"
                    isBold
                    isDense
                    style={styles.fill}>
                    {title}
                  </Typography>
                  <IconButton
                    label="Close"
                    glyph={X}
                    color="textSecondary"
                    onPress={closeSheet}
                  />
                </View>
              </View>
            </GestureDetector>
            {children(closeSheet)}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: {flex: 1},
  backdrop: {position: 'absolute', inset: 0, backgroundColor: colors.backdrop},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: METRICS.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    borderTopWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.background,
  },
  grabber: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 5,
    paddingLeft: METRICS.pageMargin + 4,
    paddingRight: 4,
  },
}));
