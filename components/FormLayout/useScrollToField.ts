import { useCallback, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { ScrollToField } from '@/components/FieldContainer/ScrollToFieldContext';

import { getScrollDistance } from './getScrollDistance';

/** A form focuses a field before it renders the errors, which move the fields and the footer. */
const LAYOUT_DELAY_MS = 150;

/** Attach `scrollViewRef` and `onScroll` to a scroll view, and `viewportRef` to its parent. */
export function useScrollToField() {
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollOffsetRef = useRef(0);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  const scrollToField = useCallback<ScrollToField>((fieldRef) => {
    function measureAndScroll() {
      viewportRef.current?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        fieldRef.current?.measureInWindow((_fieldX, y, _fieldWidth, height) => {
          const viewport = { y: viewportY, height: viewportHeight };
          const distance = getScrollDistance({ y, height }, viewport);
          scrollViewRef.current?.scrollTo({ y: Math.max(0, scrollOffsetRef.current + distance) });
        });
      });
    }
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(measureAndScroll, LAYOUT_DELAY_MS);
  }, []);

  function storeScrollOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  return { viewportRef, scrollViewRef, onScroll: storeScrollOffset, scrollToField };
}
