import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useLayoutEffect, useRef } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/constants/spacing';
import { ThemeProvider, useTheme } from '@/hooks/useTheme';

import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetContext } from './SheetContext';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

type OpenSheetProps = SheetContentProps & {
  /**
   * Set to false while the sheet holds unsaved input. The backdrop and Android's back button still
   * call `onClose`, which can then ask before it closes the sheet.
   */
  canSwipeToClose?: boolean;
};

type SheetProps = OpenSheetProps & { isOpen: boolean };

/** A modal bottom sheet as tall as its content. Its children are mounted only while it is open. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

/** Presents on mount. On unmount, BottomSheetModal plays the closing animation by itself. */
function OpenSheet({ canSwipeToClose = true, ...contentProps }: OpenSheetProps) {
  const { isFullHeight, onClose } = contentProps;
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const requestClose = useCloseRequest(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return Keyboard.dismiss;
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  useEffect(() => navigation?.addListener('blur', requestClose), [navigation, requestClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={canSwipeToClose}
      topInset={insets.top + sizes.header}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={{ backgroundColor: colors.surface }}
      handleComponent={SheetHandle}
      onDismiss={requestClose}
    >
      {/* The content renders in a portal, outside the providers of the screen that opened it. */}
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ThemeProvider preference={isDark ? 'dark' : 'light'}>
            <SheetContext value>
              <SheetContent {...contentProps} />
            </SheetContext>
          </ThemeProvider>
        </NavigationRouteContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}

/**
 * Returns a stable function that calls the latest `onClose` until the caller unmounts. A closing
 * animation ends after the unmount, when `onClose` could close the sheet that was opened next.
 */
function useCloseRequest(onClose: () => void): () => void {
  const onCloseRef = useRef<(() => void) | null>(null);

  useLayoutEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  return useCallback(() => onCloseRef.current?.(), []);
}
