import { spacing } from '@yearpost/theme';
import { useMemo, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

const CARET_MARGIN = spacing.xxl;

interface CaretScrolling {
  scrollProps: ScrollViewProps;
  /** For the view that holds the editor. It must be a direct child of the scroll view. */
  onEditorLayout(event: LayoutChangeEvent): void;
  /** Takes the caret's bottom edge within the editor, or undefined when it has no focus. */
  setCaretBottom(caretBottom: number | undefined): void;
}

/** Keeps the caret above the keyboard. A WebView cannot scroll the scroll view that holds it. */
export function useCaretScrolling(scrollRef: RefObject<ScrollView | null>): CaretScrolling {
  const metrics = useRef({ scrollY: 0, viewportHeight: 0, editorTop: 0 }).current;
  const caretRef = useRef<number>(undefined);

  return useMemo(() => {
    function revealCaret(): void {
      if (caretRef.current === undefined) {
        return;
      }
      const caretY = metrics.editorTop + caretRef.current;
      const minScrollY = caretY + CARET_MARGIN - metrics.viewportHeight;
      const maxScrollY = Math.max(0, caretY - 2 * CARET_MARGIN);
      const y = Math.min(Math.max(metrics.scrollY, minScrollY), maxScrollY);
      if (y !== metrics.scrollY) {
        scrollRef.current?.scrollTo({ y, animated: false });
      }
    }

    return {
      scrollProps: {
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) => {
          metrics.scrollY = nativeEvent.contentOffset.y;
        },
        onLayout: ({ nativeEvent }) => {
          metrics.viewportHeight = nativeEvent.layout.height;
          revealCaret();
        },
        onContentSizeChange: revealCaret,
      },
      onEditorLayout: ({ nativeEvent }) => {
        metrics.editorTop = nativeEvent.layout.y;
      },
      setCaretBottom: (caretBottom) => {
        caretRef.current = caretBottom;
        revealCaret();
      },
    };
  }, [metrics, scrollRef]);
}
