import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

const PULSE_DURATION_MS = 800;

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: number };

/** A pulsing placeholder. Reanimated skips the pulse when the system asks for reduced motion. */
export function Skeleton({ width = '100%', height = 14, radius = radii.input }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.4);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.9, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}
