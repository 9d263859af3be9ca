import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

import { ScrollToFieldContext } from '@/components/FieldContainer/ScrollToFieldContext';
import { FieldLock } from '@/components/FieldLock';
import { Screen, type ScreenProps } from '@/components/Screen';
import { spacing } from '@/constants/spacing';

import { useScrollToField } from './useScrollToField';

// Leaves room for the footer's padding, and for the counter and error under the caret.
const CARET_MARGIN = 80;

export type FormLayoutProps = Omit<ScreenProps, 'isScrollable'> & {
  footer: ReactNode;
  /** Locks the fields, which still scroll. */
  isLocked?: boolean;
};

/** A Screen of scrolling fields that keeps the focused one above the footer and the keyboard. */
export function FormLayout({
  footer,
  isLocked = false,
  children,
  ...screenProps
}: FormLayoutProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const { viewportRef, scrollViewRef, onScroll, scrollToField } = useScrollToField();

  return (
    <Screen
      {...screenProps}
      footer={
        <View
          style={styles.footer}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      }
    >
      <View ref={viewportRef} style={styles.viewport}>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          onScroll={onScroll}
          bottomOffset={footerHeight + CARET_MARGIN}
          // Screen already shrinks by the keyboard's height, so the scroll view must not add it.
          extraKeyboardSpace={-keyboardHeight}
          keyboardShouldPersistTaps="handled"
        >
          <FieldLock isLocked={isLocked} style={styles.content}>
            <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
          </FieldLock>
        </KeyboardAwareScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.page },
  footer: { gap: spacing.sm },
});
