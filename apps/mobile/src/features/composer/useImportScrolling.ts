import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import type { ImportProgress } from './useMediaImport';

/**
 * Scrolls to the files that are being imported, which a long text would hide. Returns the
 * `onLayout` of the view that holds the media. It must be a direct child of the scroll view.
 */
export function useImportScrolling(
  scrollRef: RefObject<ScrollView | null>,
  progress: ImportProgress | undefined,
): (event: LayoutChangeEvent) => void {
  const mediaTop = useRef(0);
  const importedKind = progress?.totalCount ? progress.kind : undefined;

  useEffect(() => {
    // Photos are the first section, and videos are the last.
    if (importedKind === 'photo') {
      scrollRef.current?.scrollTo({ y: mediaTop.current, animated: false });
    } else if (importedKind === 'video') {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }, [importedKind, scrollRef]);

  return ({ nativeEvent }) => {
    mediaTop.current = nativeEvent.layout.y;
  };
}
