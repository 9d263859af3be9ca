import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

import { Screen, type ScreenProps } from '@/components/Screen';
import { spacing } from '@/constants/spacing';

// Leaves room for the footer's padding, and for the counter and error under the caret.
const CARET_MARGIN = 80;

export type FormLayoutProps = Omit<ScreenProps, 'isScrollable'> & { footer: ReactNode };

/** A Screen of scrolling fields that keeps the focused one above the footer and the keyboard. */
export function FormLayout({ footer, children, ...screenProps }: FormLayoutProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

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
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_MARGIN}
        // Screen already shrinks by the keyboard's height, so the scroll view must not add it.
        extraKeyboardSpace={-keyboardHeight}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.page },
  footer: { gap: spacing.sm },
});
