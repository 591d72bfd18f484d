import Trash2 from 'lucide-react-native/icons/trash-2';
import {useLayoutEffect, type JSX, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {createThemedStyles} from '../../../hooks/useTheme';
import {MOTION_DURATION_MS} from '../../../styles/theme';
import {clamp} from '../../../utils/clamp';
import {Icon} from '../../ui/Icon';
import {Touchable, type TouchableProps} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';

const ACTION_WIDTH = 80;
const ACTIVATION_DISTANCE = 10;
/** A released row settles by where its velocity would take it in this time. */
const PROJECTION_SECONDS = 0.1;
const TIMING = {duration: MOTION_DURATION_MS};

interface Props extends Pick<
  TouchableProps,
  'testID' | 'aria-label' | 'accessibilityHint' | 'onPress' | 'style'
> {
  itemId: string;
  /** The list owns this state, so that only one of its rows is open. */
  isOpen: boolean;
  onOpen: (itemId: string) => void;
  onClose: (itemId: string) => void;
  actionLabel: string;
  onAction: () => void;
  children: ReactNode;
  /** A control beside the pressable area. */
  trailing?: ReactNode;
}

/**
 * A pressable row that reveals a destructive action when swiped left. It has one
 * gesture and one animated view, where `ReanimatedSwipeable` has two and six.
 */
export function SwipeRow({
  itemId,
  isOpen,
  onOpen,
  onClose,
  actionLabel,
  onAction,
  onPress,
  style,
  trailing,
  ...touchableProps
}: Props): JSX.Element {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  const swipe = usePanGesture({
    testID: `swipe-${itemId}`,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      scheduleOnRN(onOpen, itemId);
    },
    onUpdate: ({changeX}) => {
      offset.set(clamp(offset.get() + changeX, -ACTION_WIDTH, 0));
    },
    onDeactivate: ({velocityX}) => {
      const projectedOffset = offset.get() + velocityX * PROJECTION_SECONDS;
      const target = projectedOffset < -ACTION_WIDTH / 2 ? -ACTION_WIDTH : 0;
      offset.set(
        withTiming(target, TIMING, isFinished => {
          if (isFinished && target === 0) {
            scheduleOnRN(onClose, itemId);
          }
        }),
      );
    },
  });

  useLayoutEffect(() => {
    if (isOpen) {
      return () => offset.set(withTiming(0, TIMING));
    }
  }, [isOpen, offset]);

  // A row that the list recycles for another item closes without animation.
  useLayoutEffect(() => () => offset.set(0), [itemId, offset]);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[styles.slider, slideStyle]}>
        <View style={styles.content}>
          <Touchable
            accessibilityActions={[{name: 'delete', label: actionLabel}]}
            onAccessibilityAction={onAction}
            onPress={isOpen ? undefined : onPress}
            style={[styles.pressable, style]}
            {...touchableProps}
          />
          {trailing}
          {isOpen && (
            <Pressable
              aria-hidden
              focusable={false}
              onPress={() => onClose(itemId)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={styles.actionArea}>
          {isOpen && (
            <Touchable
              testID="swipe-action"
              onPress={onAction}
              style={styles.action}>
              <Icon glyph={Trash2} size={18} color="onDestructive" />
              <Typography size="caption" color="onDestructive" isBold isDense>
                {actionLabel}
              </Typography>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

// The action rests beyond the right edge, where the parent must clip it.
const useStyles = createThemedStyles(colors => ({
  slider: {flexDirection: 'row', marginRight: -ACTION_WIDTH},
  content: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  pressable: {flex: 1},
  actionArea: {width: ACTION_WIDTH, backgroundColor: colors.destructive},
  action: {flex: 1, alignItems: 'center', gap: 3},
}));
