import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { ScreenProps } from '@/app/navigation/types';
import { DarkTheme } from '@/components/DarkTheme';
import { RemoteImage } from '@/components/RemoteImage';
import { Screen } from '@/components/Screen';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** A photo at full size, with pinch, drag and double-tap zoom. */
export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>) {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x: number, y: number) {
    'worklet';
    const maxX = (viewport.get().width * (scale.get() - 1)) / 2;
    const maxY = (viewport.get().height * (scale.get() - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <DarkTheme>
      <Screen title="Photo" backIcon="close">
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            style={styles.fill}
            onLayout={({ nativeEvent }) => viewport.set(nativeEvent.layout)}
          >
            <Animated.View style={[styles.fill, zoomStyle]}>
              <RemoteImage
                url={route.params.url}
                label="Full-size photo"
                contentFit="contain"
                style={styles.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </Screen>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
