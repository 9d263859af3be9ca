import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import { ParkedSheet } from '@/components/ParkedSheet';
import { PermissionSheet } from '@/components/PermissionPrompt';
import { PressableArea } from '@/components/PressableArea';
import type { ColorName } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import type { AudioRoute } from '@/device/audioRouting';
import { useTheme } from '@/hooks/useTheme';

import { useCallAudio } from '../hooks/useCallAudio';
import type { CallCamera } from '../hooks/useCallCamera';

const MAX_FONT_SCALE = 1.2;

const routeOptions: Option<AudioRoute>[] = [
  {
    value: 'automatic',
    label: 'Bluetooth or headset',
    description: 'Uses the loudspeaker when none is connected',
    icon: 'bluetooth-audio',
  },
  { value: 'speaker', label: 'Loudspeaker', icon: 'volume-high' },
  { value: 'earpiece', label: 'Phone earpiece', icon: 'phone-in-talk-outline' },
];

type CallControlsProps = {
  roomName: string;
  isMuted: boolean;
  camera: CallCamera;
  isCameraDenied: boolean;
  onToggleMute: () => void;
  onOpenTraffic: () => void;
  onLeave: () => void;
};

export function CallControls(props: CallControlsProps) {
  const { isMuted, camera, isCameraDenied } = props;
  const { route, selectRoute } = useCallAudio(props.roomName);
  const [openSheet, setOpenSheet] = useState<'parked' | 'permission' | 'route'>();
  const closeSheet = () => setOpenSheet(undefined);

  function toggleCamera() {
    if (camera.isOn) camera.turnOff();
    else setOpenSheet(isCameraDenied ? 'permission' : 'parked');
  }

  return (
    <View style={styles.bar}>
      <Control
        label={isMuted ? 'Unmute' : 'Mute'}
        icon={isMuted ? 'microphone-off' : 'microphone'}
        variant={isMuted ? 'idle' : 'active'}
        onPress={props.onToggleMute}
      />
      <Control
        label="Camera"
        accessibilityLabel={camera.isOn ? 'Turn camera off' : 'Turn camera on'}
        icon={camera.isOn ? 'video' : 'video-off-outline'}
        variant={camera.isOn ? 'active' : 'idle'}
        onPress={toggleCamera}
      />
      <Control label="Traffic" icon="alert-outline" onPress={props.onOpenTraffic} />
      <Control
        label="Speaker"
        icon={route === 'earpiece' ? 'phone-in-talk-outline' : 'volume-high'}
        onPress={() => setOpenSheet('route')}
      />
      <Control label="Leave" icon="phone-hangup" variant="danger" onPress={props.onLeave} />

      <ParkedSheet
        isOpen={openSheet === 'parked'}
        onClose={closeSheet}
        activity="turn your camera on"
        onConfirm={camera.turnOn}
      />
      <PermissionSheet
        isOpen={openSheet === 'permission'}
        onClose={closeSheet}
        denied={['camera']}
        purpose="let the others see you"
      />
      <OptionSheet
        isOpen={openSheet === 'route'}
        onClose={closeSheet}
        title="Play the call through"
        options={routeOptions}
        value={route}
        onChange={selectRoute}
      />
    </View>
  );
}

const colorsByVariant = {
  idle: { fill: 'surfaceMuted', icon: 'text' },
  active: { fill: 'primary', icon: 'background' },
  danger: { fill: 'dangerFill', icon: 'onFill' },
} as const satisfies Record<string, { fill: ColorName; icon: ColorName }>;

type ControlProps = {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  variant?: keyof typeof colorsByVariant;
  onPress: () => void;
};

function Control({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'idle',
  onPress,
}: ControlProps) {
  const { colors } = useTheme();
  const variantColors = colorsByVariant[variant];

  return (
    <PressableArea aria-label={accessibilityLabel} onPress={onPress} style={styles.control}>
      <View style={[styles.circle, { backgroundColor: colors[variantColors.fill] }]}>
        <Icon name={icon} size={26} color={variantColors.icon} />
      </View>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  control: { flex: 1, alignItems: 'center', gap: spacing.md },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
