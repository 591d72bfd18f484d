import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type JSX,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import {METRICS} from '../../styles/theme';
import {clamp} from '../../utils/clamp';

type ViewInstance = ComponentRef<typeof View>;

const RevealContext = createContext<((row: ViewInstance) => void) | null>(null);

/** Ends a screen above the keyboard. It measures from its parent, so it goes outermost. */
export function KeyboardFrame({children}: {children: ReactNode}): JSX.Element {
  // Edge-to-edge Android does not resize the window, so it needs padding too.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A scrolling column that keeps its active `FormRow` in view. */
export function FormPage({children}: {children: ReactNode}): JSX.Element {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewInstance>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  // A new `viewportHeight` makes a new function, which the active row calls again.
  const revealRow = useCallback(
    (row: ViewInstance) => {
      if (!contentRef.current) {
        return;
      }
      row.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + METRICS.cardGap - viewportHeight;
        const y = clamp(scrollOffset.current, minOffset, top);
        if (y !== scrollOffset.current) {
          scrollRef.current?.scrollTo({y});
        }
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealContext value={revealRow}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

interface FormRowProps extends ViewProps {
  /** Whether the row holds the focused field. */
  isActive: boolean;
}

export function FormRow({isActive, ...props}: FormRowProps): JSX.Element {
  const revealRow = use(RevealContext);
  const rowRef = useRef<ViewInstance>(null);
  useEffect(() => {
    if (isActive && rowRef.current) {
      revealRow?.(rowRef.current);
    }
  }, [isActive, revealRow]);
  return <View ref={rowRef} collapsable={false} {...props} />;
}

const styles = StyleSheet.create({
  frame: {flex: 1},
  content: {
    gap: METRICS.cardGap,
    paddingHorizontal: METRICS.pageMargin,
    paddingVertical: METRICS.cardGap,
  },
});
