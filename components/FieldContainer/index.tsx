import { use, useEffect, useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import { Keyboard, View, type TextInput, type ViewProps } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { ScrollToFieldContext } from './ScrollToFieldContext';

/** Takes a controller's `field.ref`, whose `focus` the form calls on its first invalid field. */
export type FieldRef = Ref<{ focus: () => void }>;

type FieldContainerProps = ViewProps & {
  ref?: FieldRef;
  /** The text input that receives the focus. Without one, `focus` closes the keyboard. */
  inputRef?: RefObject<TextInput | null>;
};

/** Holds a field and its error. Focusing `ref` scrolls both into view in a FormLayout. */
export function FieldContainer({ ref, inputRef, ...viewProps }: FieldContainerProps) {
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<View>(null);
  const keyboardSubscriptionRef = useRef<{ remove: () => void }>(undefined);

  useEffect(() => () => keyboardSubscriptionRef.current?.remove(), []);

  function scrollAfterKeyboardOpens() {
    keyboardSubscriptionRef.current?.remove();
    keyboardSubscriptionRef.current = KeyboardEvents.addListener('keyboardDidShow', () => {
      keyboardSubscriptionRef.current?.remove();
      if (inputRef?.current?.isFocused()) scrollToField(viewRef);
    });
  }

  function focusField() {
    if (inputRef) {
      inputRef.current?.focus();
      scrollAfterKeyboardOpens();
    } else {
      Keyboard.dismiss();
    }
    scrollToField(viewRef);
  }

  useImperativeHandle(ref, () => ({ focus: focusField }));

  return <View {...viewProps} ref={viewRef} />;
}
