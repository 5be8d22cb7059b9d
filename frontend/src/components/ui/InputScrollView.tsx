import { createContext, useCallback, useContext, useRef, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

import { getRevealOffset } from './getRevealOffset';

/** Keeps an input's label and its error in view with it. */
const INPUT_MARGIN = 28;

type ViewRef = RefObject<View | null>;

const RevealInputContext = createContext<(inputRef: ViewRef) => void>(() => undefined);

/** `revealInput` scrolls the view that has `inputRef` into the enclosing `InputScrollView`, if any. */
export function useRevealInput() {
  const inputRef = useRef<View>(null);
  const revealInput = useContext(RevealInputContext);
  return { inputRef, revealInput: () => revealInput(inputRef) };
}

/** Keeps the last revealed input in view while the keyboard or a footer changes its height. */
export function InputScrollView(
  props: Pick<
    ScrollViewProps,
    | 'style'
    | 'contentContainerStyle'
    | 'bounces'
    | 'alwaysBounceVertical'
    | 'scrollsToTop'
    | 'children'
  >,
) {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const targetRef = useRef<ViewRef>(null);

  const scrollToTarget = useCallback(() => {
    const scrollView = scrollViewRef.current;
    targetRef.current?.current?.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        const offset = offsetRef.current;
        const top = offset + inputY - viewportY;
        const range = { start: top - INPUT_MARGIN, end: top + inputHeight + INPUT_MARGIN };
        const y = getRevealOffset(offset, range, viewportHeight);
        if (y !== offset) scrollView.scrollTo({ y });
      });
    });
  }, []);

  const revealInput = useCallback(
    (inputRef: ViewRef) => {
      targetRef.current = inputRef;
      scrollToTarget();
    },
    [scrollToTarget],
  );

  return (
    <RevealInputContext value={revealInput}>
      <ScrollView
        {...props}
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={scrollToTarget}
        onScroll={(event) => {
          offsetRef.current = event.nativeEvent.contentOffset.y;
        }}
        onScrollBeginDrag={() => {
          targetRef.current = null;
        }}
      />
    </RevealInputContext>
  );
}
