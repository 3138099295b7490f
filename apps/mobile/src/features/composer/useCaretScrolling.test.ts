import { renderHook } from '@testing-library/react-native';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { useCaretScrolling } from './useCaretScrolling';

function buildLayoutEvent(layout: { y?: number; height?: number }): LayoutChangeEvent {
  return { nativeEvent: { layout } } as LayoutChangeEvent;
}

function renderScrolling() {
  const scrollTo = jest.fn();
  const scrollRef = { current: { scrollTo } as unknown as ScrollView };
  const scrolling = renderHook(() => useCaretScrolling(scrollRef)).result.current;
  const setViewportHeight = (height: number) =>
    scrolling.scrollProps.onLayout?.(buildLayoutEvent({ height }));
  setViewportHeight(600);
  scrolling.onEditorLayout(buildLayoutEvent({ y: 100 }));
  return { ...scrolling, scrollTo, setViewportHeight };
}

test('a visible caret causes no scrolling', () => {
  const { setCaretBottom, scrollTo } = renderScrolling();

  setCaretBottom(400);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a caret that the keyboard covers is scrolled into view', () => {
  const { setCaretBottom, setViewportHeight, scrollTo } = renderScrolling();
  setCaretBottom(400);

  setViewportHeight(300);

  expect(scrollTo).toHaveBeenCalledWith({ y: 232, animated: false });
});
