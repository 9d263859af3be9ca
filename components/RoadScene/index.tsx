import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { roadSceneColors } from '@/constants/colors';

type RoadSceneProps = {
  sky?: keyof typeof roadSceneColors.sky;
  /** The share of the height that the hills and road take, from 0 to 1. */
  landscapeRatio?: number;
  /** Sets the size. By default the scene fills its parent, behind its siblings. */
  style?: StyleProp<ViewStyle>;
};

/** A road that runs to the horizon: the Welcome illustration and the cover of a stream. */
export function RoadScene({
  sky = 'night',
  landscapeRatio = 0.48,
  style = StyleSheet.absoluteFill,
}: RoadSceneProps) {
  return (
    <View aria-hidden style={[styles.scene, style]}>
      <LinearGradient
        colors={roadSceneColors.sky[sky]}
        locations={[0, 1 - landscapeRatio * 0.8]}
        style={StyleSheet.absoluteFill}
      />
      <View style={{ height: `${landscapeRatio * 100}%` }}>
        <Svg width="100%" height="100%" viewBox="0 0 390 200" preserveAspectRatio="none">
          <Path
            d="M0 42L67 5L132 38L204 15L281 40L344 1L390 28V60H0Z"
            fill={roadSceneColors.hills}
          />
          <Path d="M0 57H390V200H0Z" fill={roadSceneColors.ground} />
          <Path d="M186 57H204L374 200H16Z" fill={roadSceneColors.road} />
          <Path
            d="M185 57H187L18 200H13ZM203 57H205L377 200H372Z"
            fill={roadSceneColors.edgeLine}
          />
          <Path
            d="M194.3 62H195.7L196 73H194ZM193.5 83H196.5L197.5 105H192.5ZM192 120H198L199.5 155H190.5ZM190 172H200L201.5 200H188.5Z"
            fill={roadSceneColors.centreLine}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { justifyContent: 'flex-end', overflow: 'hidden' },
});
