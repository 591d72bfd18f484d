import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  type ComponentRef,
  type JSX,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ViewProps,
} from 'react-native';
import {METRICS} from '../../styles/theme';
import {clamp} from '../../utils/clamp';

type ViewInstance = ComponentRef<typeof View>;
type RowRef = RefObject<ViewInstance | null>;

const RevealContext = createContext<((rowRef: RowRef) => void) | null>(null);

/** Ends a screen above the keyboard. It measures from its parent, so it goes outermost. */
export function KeyboardFrame({children}: {children: ReactNode}): JSX.Element {
  // Edge-to-edge Android does not resize the window, so it needs padding too.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A scrolling column that keeps its most recently activated `FormRow` in view. */
export function FormPage({children}: {children: ReactNode}): JSX.Element {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewInstance>(null);
  const revealedRowRef = useRef<RowRef | null>(null);
  const viewport = useRef({offset: 0, height: 0});

  const revealRow = useCallback((rowRef: RowRef) => {
    revealedRowRef.current = rowRef;
    if (!contentRef.current) {
      return;
    }
    rowRef.current?.measureLayout(
      contentRef.current,
      (_x, top, _width, rowHeight) => {
        const {offset, height} = viewport.current;
        const y = clamp(
          offset,
          top + rowHeight + METRICS.cardGap - height,
          top,
        );
        if (y !== offset) {
          scrollRef.current?.scrollTo({y});
        }
      },
    );
  }, []);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    const hasShrunk = layout.height < viewport.current.height;
    viewport.current.height = layout.height;
    if (hasShrunk && revealedRowRef.current) {
      revealRow(revealedRowRef.current);
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealContext value={revealRow}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

interface FormRowProps extends ViewProps {
  /** Whether the row holds the focused field or a new error. */
  isActive: boolean;
}

export function FormRow({isActive, ...props}: FormRowProps): JSX.Element {
  const revealRow = use(RevealContext);
  const rowRef = useRef<ViewInstance>(null);
  useEffect(() => {
    if (isActive) {
      revealRow?.(rowRef);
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
