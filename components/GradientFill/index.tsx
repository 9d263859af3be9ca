import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { gradients } from '@/constants/colors';

type GradientFillProps = { gradient?: keyof typeof gradients };

/** Fills its parent, which clips it with `overflow: 'hidden'`. Render it as the first child. */
export function GradientFill({ gradient = 'primary' }: GradientFillProps) {
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: gradient === 'hero' ? 1 : 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
